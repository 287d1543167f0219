import { parseUnitRef } from './unitRefs.js';

export const CREEDS_PACK = 'creeds';

const read = async (library, key) =>
  (await library.open(CREEDS_PACK)).read(key);

/** Every document: `[{id, kind, title, year, noun, unitCount}]`. */
export const listCreeds = library => read(library, 'contents');

/**
 * A document with its `units`, or null. A unit is
 * `{ref, chapter?, title?, question?, isRejected?, text, proofs: [{at?, refs}]}`.
 * In a catechism `text` is the answer. A proof's mark stands at offset `at` in it.
 */
export const readCreed = (library, id) => read(library, `creed/${id}`);

export const searchableText = ({ title, question, text }) =>
  [title, question, text].filter(Boolean).join(' ').replace(/\n+/g, ' ');

/** The first `limit` units that match: `{count, clauses, hits: [{creed, unit}]}`. */
export const searchCreeds = async (library, text, limit) => {
  const found = await library.search(CREEDS_PACK, text, { isTyping: true });
  const creeds = {};
  const hits = await Promise.all(
    found.keys(limit).map(async ref => {
      const { creedId } = parseUnitRef(ref);
      const creed = await (creeds[creedId] ??= readCreed(library, creedId));
      return { creed, unit: creed.units.find(unit => unit.ref === ref) };
    }),
  );
  return { count: found.count, clauses: found.clauses, hits };
};
