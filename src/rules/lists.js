/** An amount may be a boolean, which counts the items that pass. */
export const sumBy = (items, amountOf = item => item) =>
  items.reduce((sum, item, index) => sum + amountOf(item, index), 0);

/** `Object.groupBy`, which Hermes lacks. */
export const groupBy = (items, keyOf) => {
  const groups = Object.create(null);
  for (const item of items) {
    (groups[keyOf(item)] ??= []).push(item);
  }
  return groups;
};

/** The list with `item` at its end if `isIn`, and without it if not. */
export const setInList = (items, item, isIn) => [
  ...items.filter(other => other !== item),
  ...(isIn ? [item] : []),
];
