import fc from 'fast-check';

// A second, slow reading of the search rules, which shares no code with the index.

const FINALS = ['ςσ', 'ךכ', 'םמ', 'ןנ', 'ףפ', 'ץצ'];
const MARKS = /[\p{M}\p{Cf}]/gu;
const MARKS_BUT_SWEDISH = /(?!(?<=a)\u030a|(?<=[ao])\u0308)[\p{M}\p{Cf}]/gu;

/** The text's bare words, each between spaces. */
const flatten = (text, language) => {
  const bare = text
    .toLowerCase()
    .normalize('NFD')
    .replace(language === 'sv' ? MARKS_BUT_SWEDISH : MARKS, '')
    .normalize('NFC');
  return FINALS.reduce(
    (done, [from, to]) => done.replaceAll(from, to),
    ` ${bare} `,
  )
    .replaceAll('ʼ', ' ')
    .replace(/[^\p{L}\p{N}]+/gu, ' ');
};

const CLAUSES = fc.array(
  fc.record({
    kind: fc.constantFrom('word', 'word', 'phrase', 'prefix'),
    first: fc.nat(200),
    length: fc.integer({ min: 1, max: 4 }),
  }),
  { minLength: 1, maxLength: 3 },
);

/** Expects `search` to find what a scan of `documents` finds, for seeded queries made of their words. */
export const expectSameAsScan = async (
  documents,
  language,
  search,
  numRuns,
) => {
  const flat = documents.map(({ text }) => flatten(text, language));
  const draws = fc.sample(fc.tuple(fc.nat(documents.length - 1), CLAUSES), {
    seed: 4,
    numRuns,
  });

  for (const [source, drawn] of draws) {
    const words = documents[source].text.match(
      /(?!ʼ)\p{L}((?!ʼ)[\p{L}\p{M}\p{Cf}])*/gu,
    ) ?? ['none'];
    const clauses = drawn.map(({ kind, first, length }) => {
      const row = words.slice(first % words.length);
      if (kind === 'prefix') {
        const start = row[0].slice(0, length);
        return {
          typed: `${start}*`,
          sought: flatten(start, language).trimEnd(),
        };
      }
      const typed =
        kind === 'word' ? row[0] : `"${row.slice(0, length + 1).join(' ')}"`;
      return { typed, sought: flatten(typed, language) };
    });
    const query = clauses.map(({ typed }) => typed).join(' ');
    const scanned = documents.filter((_, at) =>
      clauses.every(({ sought }) => flat[at].includes(sought)),
    );

    expect([query, (await search(query)).keys().join()]).toEqual([
      query,
      scanned.map(({ key }) => key).join(),
    ]);
  }
};
