import { BOOKS } from '../../src/constants/canon.js';
import { createChapterWriter } from './chapterWriter.js';
import { LEFT_OUT, STYLES, blockFor } from './usfmMarkers.js';

const ASIDES = /\\(x|ex|fig|rq|va|vp|ca|cat)\s[^]*?\\\1\*/g;
const SIDEBARS = /\\esb\s[^]*?\\esbe\b/g;
const MILESTONES = /\\[a-z]+\d?(-[se])?\s*(\|[^\\]*)?\\\*/g;
const ATTRIBUTES = /\|[^\\|\n]*(?=\\\+?[a-z]+\*)/g;
const WORD_TAGS = /\\\+?w[ *]/g;
const ANY_MARKER = /\\\+?[a-z]+\d*(\*|\s?)/g;
// Psalm 119's stanza names are often marked as titles or centred lines.
const STANZA_NAME = /\\(?:d|qc)(?= (\p{Script=Hebrew}+ )?[A-Z ]+\.?\s*$)/gmu;

const TOKEN = new RegExp(
  [
    /\\(?:f|fe|ef)\s+\S+\s(?<note>[^]*?)\\(?:f|fe|ef)\*/,
    /\\c\s+(?<chapter>\d+)/,
    /\\v\s+(?<verse>\d+)[a-z]?(?:[-–](?<through>\d+)[a-z]?)?\s?/,
    /\\\+?(?<name>[a-z]+)(?<level>\d*)(?:(?<closes>\*)|\s?)/,
    /(?<text>[^\\]+)/,
  ]
    .map(({ source }) => source)
    .join('|'),
  'g',
);

const simplify = usfm =>
  usfm
    .replace(ASIDES, '')
    .replace(SIDEBARS, '')
    .replace(MILESTONES, '')
    .replace(ATTRIBUTES, '')
    .replace(WORD_TAGS, '')
    .replace(STANZA_NAME, '\\qa')
    .replaceAll('~', '\u00a0')
    .replaceAll('//', ' ');

const noteText = note =>
  note.replace(/\\fr\s[^\\]*/g, '').replace(ANY_MARKER, '');

const readBook = (book, usfm, writer, shifts) => {
  const open = new Set();
  let chapter;
  let isLeftOut = true;

  for (const { groups: token } of simplify(usfm).matchAll(TOKEN)) {
    const { name, text, note, verse, through } = token;
    const block = name && !token.closes && blockFor(name, token.level);
    if (token.chapter) {
      chapter = `${book}.${Number(token.chapter)}`;
      writer.startChapter(chapter);
    } else if (!chapter) {
      continue;
    } else if (verse) {
      isLeftOut = false;
      writer.write(' ', { red: open.has('red') || undefined });
      writer.startVerse(Number(verse));
      if (through) {
        shifts.push([`${chapter}.${verse}-${through}`, `${chapter}.${verse}`]);
      }
    } else if (block) {
      isLeftOut = false;
      writer.startBlock(block);
    } else if (STYLES[name]) {
      open[token.closes ? 'delete' : 'add'](STYLES[name]);
    } else if (name) {
      isLeftOut ||= LEFT_OUT.test(name);
    } else if (isLeftOut) {
      continue;
    } else if (text) {
      writer.write(open.has('capitals') ? text.toUpperCase() : text, {
        supplied: open.has('supplied') || undefined,
        red: open.has('red') || undefined,
      });
    } else {
      writer.addNote(noteText(note));
    }
  }
};

/**
 * Reads the 66 books among USFM texts into `{chapters, shifts}`. A shift records
 * verses that the translation joins, such as "\v 1-2".
 */
export const readUsfm = texts => {
  const writer = createChapterWriter();
  const shifts = [];
  texts
    .flatMap(text => text.split(/(?=\\id\s)/))
    .map(usfm => [/^\\id\s+(\w+)/.exec(usfm)?.[1].toUpperCase(), usfm])
    .filter(([book]) => BOOKS.includes(book))
    .sort(([a], [b]) => BOOKS.indexOf(a) - BOOKS.indexOf(b))
    .forEach(([book, usfm]) => readBook(book, usfm, writer, shifts));
  return { chapters: writer.finish(), shifts };
};
