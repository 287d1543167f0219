import { sumBy } from '../lists.js';
import { openIndexReader } from './indexReader.js';
import { intersect, keepListed, keepMapped, lowerBound } from './numberSets.js';
import { parseQuery } from './query.js';

const ENDS_A_WORD = /[\s"“”«»*]$/;

const documentsAt = (places, starts) => {
  const list = new Uint32Array(places.length);
  let count = 0;
  let next = 0;
  for (let at = 0; at < places.length; at++) {
    if (places[at] >= starts[next]) {
      next = lowerBound(starts, places[at] + 1, next);
      list[count++] = next - 1;
    }
  }
  return list.subarray(0, count);
};

// The rarest word's places are kept where each other word stands at its distance.
// Bitmaps go first, as they are the quickest to ask.
const findPhrase = async (reader, terms) => {
  const [starts, ...lists] = await Promise.all([
    reader.readStarts(),
    ...terms.map(reader.placesOf),
  ]);
  const [rarest, ...others] = lists
    .map(({ list, bitmap }, step) => ({ list, bitmap, step }))
    .sort((a, b) => a.list.length - b.list.length);
  const found = others
    .sort((a, b) => !a.bitmap - !b.bitmap)
    .reduce(
      (kept, { list, bitmap, step }) =>
        bitmap
          ? keepMapped(kept, bitmap, step - rarest.step)
          : keepListed(kept, list, step - rarest.step),
      rarest.list,
    );
  return { list: documentsAt(found, starts) };
};

const keyOf = ({ stems, numbers, starts }, document) => {
  const run = lowerBound(starts, document + 1) - 1;
  return numbers[run]
    ? stems[run] + (numbers[run] + document - starts[run])
    : stems[run];
};

/** Opens the index in a pack that `buildIndex` gave its parts. */
export const openIndex = async pack => {
  const reader = await openIndexReader(pack);
  const { language, groups, groupStarts, compounds = [] } = reader.directory;
  const partsOf = new Map(compounds.map(parts => [parts.join(''), parts]));

  /** The numbers of the documents that match every clause, in order. */
  const match = async clauses =>
    clauses.length === 0
      ? new Uint32Array()
      : intersect(
          await Promise.all(
            clauses.map(terms =>
              terms.length > 1
                ? findPhrase(reader, terms)
                : reader.documentsOf(terms[0]),
            ),
          ),
        );

  /** The clauses as typed and, if the text parts some of their words, as it writes them. */
  const spellingsOf = clauses => {
    const part = term =>
      partsOf.get(term.word)?.map((word, at, { length }) => ({
        word,
        isPrefix: term.isPrefix && at === length - 1,
      })) ?? term;
    return clauses.flat().some(({ word }) => partsOf.has(word))
      ? [clauses, clauses.map(terms => terms.flatMap(part))]
      : [clauses];
  };

  const matchEither = async spellings => {
    const [typed, parted] = await Promise.all(spellings.map(match));
    return parted
      ? Uint32Array.from(new Set([...typed, ...parted])).sort()
      : typed;
  };

  const splitByGroup = found => {
    const stretches = [];
    for (let start = 0; start < found.length;) {
      const next = lowerBound(groupStarts, found[start] + 1);
      const end = lowerBound(found, groupStarts[next], start);
      stretches.push({ group: groups[next - 1], start, count: end - start });
      start = end;
    }
    return stretches;
  };

  /**
   * Finds all the words, "phrases" and prefixes* of `text`, `within` some groups
   * or in all. While the user `isTyping`, a last word that finds nothing in any
   * group is taken as a prefix. Gives `{count, keys(limit), clauses, groups}`, where
   * `groups` is `[{group, count}]` for every group with a match, `within` or not.
   */
  const search = async (text, { within, isTyping } = {}) => {
    const spellings = spellingsOf(parseQuery(text, language));
    const [found, runs] = await Promise.all([
      matchEither(spellings),
      reader.readKeys(),
    ]);
    if (found.length === 0 && isTyping && !ENDS_A_WORD.test(text)) {
      return search(`${text}*`, { within });
    }

    const stretches = splitByGroup(found);
    const wanted = within
      ? stretches.filter(({ group }) => within.includes(group))
      : stretches;
    const keys = (limit = Infinity) => {
      const list = [];
      for (const { start, count } of wanted) {
        for (let at = 0; at < count && list.length < limit; at++) {
          list.push(keyOf(runs, found[start + at]));
        }
      }
      return list;
    };
    const count = sumBy(wanted, stretch => stretch.count);
    return { count, groups: stretches, clauses: spellings.flat(), keys };
  };

  return { match, search };
};
