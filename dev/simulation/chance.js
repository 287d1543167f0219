import { createHash } from 'node:crypto';

/** Random choices that one seed always repeats. */
export const createChance = seed => {
  let draws = 0;
  const next = () =>
    createHash('sha256')
      .update(`${seed} ${(draws += 1)}`)
      .digest()
      .readUInt32BE() /
    2 ** 32;
  const below = limit => Math.floor(next() * limit);

  return {
    below,
    happens: share => next() < share,
    pick: list => list[below(list.length)],
  };
};
