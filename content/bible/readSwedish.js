import { inflateSync } from 'node:zlib';
import { unzipSync } from 'fflate';
import { DomUtils, parseDocument } from 'htmlparser2';
import { createChapterWriter } from './chapterWriter.js';
import { OSIS_BOOKS, fromOsis } from './osis.js';

const CHAPTER = /<chapter [^>]*osisID="((\w+)\.\d+)"/;
const NOTES = /(?<=type="x-p"\/>|\. )\s*(\[\d+\]\s*[^<\s][^<]*)/g;
// Bits of headings and references that strayed into the text.
const STRAYS =
  /1--9\): Varning för de|tillika sin svaghet, vilken.*|>2 Krön 24,1 f\./;

// Where the module runs two verses together: the words that open the second.
const RUN_TOGETHER = {
  '2KI.21.25': [26, /(?=Och man begrov)/],
  'JOB.40.1': [2, /2; /],
  'LAM.1.21': [22, /(?=Låt all deras)/],
  'DAN.4.1': [2, /2; /],
  'LUK.20.23': [23, /(?=Men han märkte)/],
  'COL.4.2': [3, /3; /],
};

const tidy = text =>
  text.replace(STRAYS, '').replaceAll('--', '–').replaceAll("'", '’');

const verseMark = number => `<milestone vnum="${number}"/>`;

const recordsOf = (table, size) =>
  Array.from({ length: table.length / size }, (_, at) =>
    table.subarray(at * size),
  );

// A SWORD module is zlib blocks (bzz), a table of them (bzs) and a table of entries (bzv).
const readEntries = (files, testament) => {
  const [blockTable, entryTable, data] = ['bzs', 'bzv', 'bzz'].map(type =>
    Buffer.from(files[`modules/texts/ztext/swe1917/${testament}.${type}`]),
  );
  const blocks = recordsOf(blockTable, 12).map(record => {
    const start = record.readUInt32LE(0);
    return inflateSync(data.subarray(start, start + record.readUInt32LE(4)));
  });
  return recordsOf(entryTable, 10).map(record => {
    const start = record.readUInt32LE(4);
    const end = start + record.readUInt16LE(8);
    return blocks[record.readUInt32LE(0)].toString('utf8', start, end);
  });
};

// An entry opens a book, opens a chapter, or is the chapter's next verse.
const groupByChapter = entries => {
  const chapters = [];
  let current = [];
  for (const entry of entries) {
    const [, osis, book] = CHAPTER.exec(entry) ?? [];
    if (osis || / sID="\w+" type="book"/.test(entry)) {
      current = [];
    }
    if (OSIS_BOOKS.has(book)) {
      chapters.push([fromOsis(osis), current]);
    }
    current.push(entry);
  }
  return chapters;
};

const markVerses = (ref, [opening, ...verses]) =>
  opening +
  verses
    .map((entry, index) => {
      const [second, opener] = RUN_TOGETHER[`${ref}.${index + 1}`] ?? [];
      return second
        ? verseMark(second - 1) + entry.replace(opener, verseMark(second))
        : verseMark(index + 1) + entry;
    })
    .join('');

// Footnotes are plain text: "[1]" in a verse, and "[1] …" in the last paragraph.
const takeNotes = xml => {
  const notes = {};
  const lastVerse = xml.search(
    /<milestone [^>]*vnum(?![^]*vnum[^]*>\s*[^<\s])/,
  );
  const ending = xml.slice(lastVerse).replace(NOTES, (_, all) => {
    for (const [, number, note] of all.matchAll(/\[(\d+)\]([^[]*)/g)) {
      notes[number] = note;
    }
    return '';
  });
  return { notes, xml: xml.slice(0, lastVerse) + ending };
};

const writeChapter = (writer, { notes, xml }) => {
  let titles = [];
  let isNewParagraph = true;

  const writeText = text => {
    // A title may come in pieces, or have lost its beginning.
    const title = titles
      .join(' ')
      .replace(/^\d+ Psalmen\.?/, '')
      .trim();
    if (/^»?\p{Lu}/u.test(title)) {
      writer.startBlock({ kind: 'heading', level: 1 });
      writer.write(title.replace(/\[\d+\]|\.$/g, ''));
    }
    if (isNewParagraph || title) {
      writer.startBlock({ kind: 'paragraph' });
    }
    titles = [];
    isNewParagraph = false;
    text.split(/\[(\d+)\]/).forEach((piece, at) => {
      if (at % 2 === 0) {
        writer.write(piece);
      } else if (notes[piece]) {
        writer.addNote(notes[piece]);
      }
    });
  };

  for (const node of parseDocument(xml, { xmlMode: true }).children) {
    if (node.attribs?.vnum) {
      writer.write(' ');
      writer.startVerse(Number(node.attribs.vnum));
    } else if (node.name === 'title') {
      titles.push(tidy(DomUtils.textContent(node)));
    } else if (node.attribs?.type === 'x-p') {
      isNewParagraph = true;
    } else if (node.data?.trim()) {
      writeText(tidy(node.data));
    }
  }
};

/** Reads the zipped SWORD module of the Swedish Bible of 1917. */
export const readSwedish = zip => {
  const files = unzipSync(zip);
  const writer = createChapterWriter();
  for (const testament of ['ot', 'nt']) {
    for (const [ref, entries] of groupByChapter(
      readEntries(files, testament),
    )) {
      writer.startChapter(ref);
      writeChapter(writer, takeNotes(markVerses(ref, entries)));
    }
  }
  return writer.finish();
};
