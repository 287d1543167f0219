import { Parser } from 'htmlparser2';
import { OSIS_BOOKS, fromOsis } from './osis.js';

// The scribes' letters for the end of a section are not part of a verse.
const SECTION_MARKS = ['x-pe', 'x-samekh'];

const readBook = xml => {
  const verses = [];
  const open = [];
  const within = wanted => open.findLast(({ name }) => name === wanted);

  const ontext = source => {
    const { pieces } = verses.at(-1) ?? {};
    // A slash divides a word into its morphemes.
    const text = source.replaceAll('/', '');
    const word = within('w');
    if (!within('verse') || SECTION_MARKS.includes(open.at(-1).type)) {
      return;
    }
    if (within('rdg')?.type === 'x-qere') {
      const before = pieces.at(-1);
      before.qere = (before.qere ?? '') + text;
    } else if (within('note')) {
      return;
    } else if (word && pieces.at(-1)?.id === word.id) {
      pieces.at(-1).text += text;
    } else {
      const { id, lemma, morph } = word ?? {};
      pieces.push({ text, id, lemma, morph });
    }
  };

  new Parser(
    {
      onopentag: (name, attributes) => {
        open.push({ name, ...attributes });
        if (name === 'verse') {
          verses.push({ ref: fromOsis(attributes.osisID), pieces: [] });
        }
      },
      onclosetag: () => open.pop(),
      ontext,
    },
    { xmlMode: true },
  ).end(xml);
  return verses;
};

/**
 * The Hebrew verses as `{ref, pieces}`. A piece is a word, with a `lemma` and `morph`,
 * or what stands between words. `qere` is the margin's reading in place of the text.
 */
export const readHebrew = files =>
  [...OSIS_BOOKS.keys()]
    .map(name => files.get(`wlc/${name}.xml`))
    .filter(Boolean)
    .flatMap(file => readBook(String(file)));
