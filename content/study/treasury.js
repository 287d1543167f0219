import { readPage, versesNamed } from './markdown.js';

export const EXPOSITION = 'Exposition';

const VERSE_LABEL = /^Verses? (\d+(?: ?[-–,&] ?\d+)*)(?: ?—)? ?/;
const PSALM_LABEL = /^(Whole Psalm|Title|Subject|Division)\b[^—]{0,20}—/;

// Verses that the exposition of the verse before also treats.
const TREATED_EARLIER = { 106: [22, 24, 27, 41], 141: [4] };

// The source writes a footnote's number as {1}, and has a few ends of tags and a misprint.
const tidy = ({ kind, text }) => ({
  kind,
  text: text
    .replace(/\{(\d)\}/g, '[$1]')
    .replace(/( p)?>/g, '')
    .replace('t}fe', 'the'),
});

const FAR_APART = 8;

// A note on "Verses 72, 127" goes with the first, not with every verse between.
const versesLabelled = numbers => {
  const all = versesNamed(numbers);
  return all.last - all.first > FAR_APART
    ? versesNamed(numbers.split(',')[0])
    : all;
};

const mend = (psalm, sections) => {
  const expositionOf = verse =>
    sections.find(({ title, last }) => title === EXPOSITION && last === verse);
  for (const verse of TREATED_EARLIER[psalm] ?? []) {
    expositionOf(verse - 1).last = verse;
  }
  if (psalm === '59') {
    // Its verse 15 is headed as verse 16.
    Object.assign(expositionOf(16), { first: 15, last: 15 });
  }
  if (psalm === '101') {
    // Three notes by other writers are headed as expositions of verse 8.
    sections
      .filter(({ title, first }) => title === EXPOSITION && first === 8)
      .slice(1)
      .forEach(note => (note.title = 'Explanatory Notes & Quaint Sayings'));
  }
  return sections;
};

const readSections = blocks => {
  const sections = [];
  let section;
  const begin = (title, verses) => {
    section = { ...verses, title, paragraphs: [] };
    sections.push(section);
  };

  begin('Introduction');
  for (const { kind, text } of blocks) {
    const { title, first, last, paragraphs } = section;
    const [label, numbers] = VERSE_LABEL.exec(text) ?? [];
    if (kind === 'heading' && /^(Exposition )?Verses? \d/.test(text)) {
      begin(EXPOSITION, versesNamed(text));
    } else if (kind === 'heading') {
      begin(text === EXPOSITION ? 'Introduction' : text.replace(/\.$/, ''));
      section.follows = first && { first, last };
    } else if (title === EXPOSITION) {
      // It opens by quoting the verse, which the reader already has.
      if (kind !== 'quote' || paragraphs.length > 0) {
        paragraphs.push({ kind, text });
      }
    } else {
      // Notes and hints are keyed by a label on each paragraph.
      const verses = label ? versesLabelled(numbers) : {};
      const isElsewhere = verses.first !== first || verses.last !== last;
      if ((label || PSALM_LABEL.test(text)) && isElsewhere) {
        begin(title, verses);
      }
      if (text !== label) {
        section.paragraphs.push({ kind, text: text.slice(label?.length) });
      }
    }
  }
  return sections.filter(({ title }) => !/^Works? (up)?on/i.test(title));
};

// Psalm 119 has a page for each stanza, where notes follow each verse's exposition.
const readStanza = (blocks, stanza) =>
  readSections(blocks).map(section =>
    section.first ? section : { ...section, ...(section.follows || stanza) },
  );

export const readTreasury = files => {
  const psalms = {};
  for (const [file, bytes] of files) {
    const [, psalm, stanza] = /psalm-(\d+)(?:\/verses(.*))?/.exec(file);
    const blocks = readPage(String(bytes)).map(tidy);
    (psalms[psalm] ??= []).push(
      ...(stanza
        ? readStanza(blocks, versesNamed(stanza))
        : readSections(blocks)),
    );
  }
  return Object.entries(psalms).map(([psalm, sections]) => [
    `PSA.${psalm}`,
    mend(psalm, sections),
  ]);
};
