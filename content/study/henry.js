import { BOOKS, VERSE_COUNTS } from '../../src/constants/canon.js';
import { FILE_NAMES } from '../bible/bookNames.js';
import { readPage, versesNamed } from './markdown.js';

const CHAPTER_FILE = /([\w-]+)\/(?:chapter|psalm)-(\d+)\.md$/;
const VERSE_NUMBERS = /^[⁰¹²³⁴⁵⁶⁷⁸⁹]+/gm;

const readChapters = readSections => files =>
  [...files].flatMap(([file, bytes]) => {
    const [, name, chapter] = CHAPTER_FILE.exec(file) ?? [];
    if (!name) {
      return [];
    }
    const book = BOOKS[FILE_NAMES.indexOf(name.replaceAll('-', ''))];
    const bookPage =
      chapter === '1' && files.get(file.replace(/[^/]+$/, '_index.md'));
    const introduction = {
      title: 'Introduction',
      paragraphs: readPage(String(bookPage || '')).filter(
        ({ kind }) => kind !== 'heading',
      ),
    };
    const sections = readSections(
      readPage(String(bytes)),
      VERSE_COUNTS[book][chapter - 1],
    );
    return [[`${book}.${chapter}`, [introduction, ...sections]]];
  });

export const readConcise = readChapters((blocks, verseCount) => {
  const opening = { paragraphs: [] };
  const sections = [];
  let paragraphs = opening.paragraphs;
  for (const block of blocks) {
    if (block.kind !== 'heading') {
      // The chapter's outline is a list, and not commentary.
      if (!block.text.startsWith('- ')) {
        paragraphs.push(block);
      }
    } else if (/\d/.test(block.text)) {
      paragraphs = [];
      sections.push({ ...versesNamed(block.text), paragraphs });
    }
  }
  // Some headings name only the first of the verses that their section treats.
  sections.forEach((section, index) => {
    const next = sections[index + 1]?.first ?? verseCount + 1;
    section.last = Math.max(section.last, next - 1);
  });
  return sections.length > 0
    ? [opening, ...sections]
    : [{ ...opening, first: 1, last: verseCount }];
});

// Henry's numbered points, where a source paragraph runs many of them together.
const NEXT_POINT =
  /(?<=\D[,:;]|[.?!]"?)(?<!\b(?:v|ver|ch|chap|[ivxlc]+)\.) (?=(?:[IVX]+\.|\d\.|\(\d\.\)|\[\d\.\]) "?[A-Z])/;
const LONG_PARAGRAPH = 1500;

const intoPoints = ({ kind, text }) =>
  (text.length > LONG_PARAGRAPH ? text.split(NEXT_POINT) : [text]).map(
    point => ({ kind, text: point }),
  );

// A section opens by quoting its verses, whose numbers are the only key to it.
export const readComplete = readChapters(blocks => {
  const sections = [{ paragraphs: [] }];
  let title;
  for (const block of blocks) {
    const numbers = block.kind === 'quote' && block.text.match(VERSE_NUMBERS);
    if (block.kind === 'heading') {
      title = block.text;
    } else if (numbers) {
      const verses = versesNamed(numbers.join().normalize('NFKC'));
      sections.push({ ...verses, title, paragraphs: [] });
      title = undefined;
    } else {
      sections.at(-1).paragraphs.push(...intoPoints(block));
    }
  }
  return sections;
});
