import path from 'node:path';

// Tags that were stripped from the source left spaces round its punctuation.
const closeGaps = text =>
  text
    .replace(/[\s\\{}]+/g, ' ')
    .replace(/ (?=[,;:?!)\]—]|\.(?! ?\.))|(?<=[([—]) /g, '')
    .trim();

export const readJfb = files => {
  const chapters = {};
  for (const [file, bytes] of files) {
    const book = path.basename(file, '.json');
    for (const [chapter, first, last, note] of JSON.parse(bytes)) {
      const paragraphs = note
        .split('\n\n')
        .map(text => ({ kind: 'text', text: closeGaps(text) }));
      (chapters[`${book}.${chapter}`] ??= []).push({ first, last, paragraphs });
    }
  }
  return Object.entries(chapters);
};
