// What each USFM marker becomes. Markers are named without their level digit.

const BLOCKS = [
  [/^(p|m|nb|po|pm|pmo|pmc|pi|mi|ph|cls|lh|lf|tr)$/, { kind: 'paragraph' }],
  [/^pc$/, { kind: 'paragraph', align: 'center' }],
  [/^(pr|pmr)$/, { kind: 'paragraph', align: 'end' }],
  [/^(q|qm|li|lim)$/, { kind: 'poetry', level: 1 }],
  [/^qc$/, { kind: 'poetry', level: 1, align: 'center' }],
  [/^qr$/, { kind: 'poetry', level: 1, align: 'end' }],
  [/^(s|ms)$/, { kind: 'heading', level: 1 }],
  [/^(qa|sp)$/, { kind: 'heading', level: 2 }],
  [/^(r|mr|sr)$/, { kind: 'parallel' }],
  [/^(d|qd)$/, { kind: 'title' }],
  [/^(b|sd)$/, { kind: 'break' }],
];

export const blockFor = (name, level) => {
  const shape = BLOCKS.find(([names]) => names.test(name))?.[1];
  return shape?.level && level ? { ...shape, level: Number(level) } : shape;
};

/** Paragraphs that are not Scripture: book titles, introductions, remarks. */
export const LEFT_OUT =
  /^(id|ide|usfm|sts|rem|h|toca?|mte?|cl|cp|cd|lit|periph|i(mte?|s|p[iqr]?|m[iq]?|q|b|li|ot?|ex?))$/;

/** Character markers that change how words look. Any other is just unwrapped. */
export const STYLES = {
  add: 'supplied',
  wj: 'red',
  nd: 'capitals',
  sc: 'capitals',
};
