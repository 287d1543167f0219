import { dequal } from 'dequal/lite';

const holdsInOrder = (lines, wanted) =>
  lines.reduce(
    (found, line) => (line === wanted[found] ? found + 1 : found),
    0,
  ) === wanted.length;

const mergeProse = (ours, theirs) => {
  // Theirs is often just an earlier draft of ours, as after a restore. Ours then
  // keeps its order, its blank lines and the lines that it repeats.
  if (holdsInOrder(ours.split('\n'), theirs.split('\n'))) {
    return ours;
  }
  const known = new Set(theirs.split('\n'));
  const added = ours
    .split('\n')
    .filter(line => line.trim() && !known.has(line));
  return theirs ? [theirs, ...added].join('\n') : ours;
};

const mergeList = (base, ours, theirs) => {
  const identify = item => JSON.stringify(item);
  const [inBase, inOurs, inTheirs] = [base, ours, theirs].map(list => {
    const items = new Set(list.map(identify));
    return item => items.has(identify(item));
  });
  return [
    ...theirs.filter(item => inOurs(item) || !inBase(item)),
    ...ours.filter(item => !inTheirs(item) && !inBase(item)),
  ];
};

const mergeField = (isProse, base, ours, theirs) => {
  if (isProse) {
    return mergeProse(ours ?? '', theirs ?? '');
  }
  return Array.isArray(ours) && Array.isArray(theirs)
    ? mergeList(base ?? [], ours, theirs)
    : ours;
};

const same = (a, b, fields) => fields.every(name => dequal(a[name], b[name]));

/**
 * Three-way merge of one record's data, where null means deleted. `base` is what
 * our side started from, or null when it started from nothing.
 */
export const mergeRecord = (
  { defaults = {}, prose = [], together = [] },
  { base, ours, theirs },
) => {
  if (!ours || !theirs) {
    // An edit beats a delete; a copy that nobody edited does not.
    const survivor = ours ?? theirs;
    return dequal(survivor, base) ? null : survivor;
  }

  const origin = base ?? defaults;
  const merged = {};
  for (const field of Object.keys({ ...theirs, ...ours })) {
    const group = together.find(fields => fields.includes(field)) ?? [field];
    // A new verse is due the day it is added, yet its schedule is untouched.
    const telling =
      base || !group.some(name => name in defaults)
        ? group
        : group.filter(name => name in defaults);
    let value;
    if (same(ours, origin, telling) || same(ours, theirs, group)) {
      value = theirs[field];
    } else if (same(theirs, origin, telling)) {
      value = ours[field];
    } else {
      value = mergeField(
        prose.includes(field),
        origin[field],
        ours[field],
        theirs[field],
      );
    }
    if (value !== undefined) {
      merged[field] = value;
    }
  }
  return merged;
};
