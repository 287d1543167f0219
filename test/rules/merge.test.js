import { mergeRecord } from '../../src/rules/records/merge.js';

const definition = {
  defaults: { color: 'gold' },
  prose: ['body'],
  together: [['interval', 'ease']],
};
const merge = (base, ours, theirs) =>
  mergeRecord(definition, { base, ours, theirs });

test('each side keeps the fields that only it changed', () => {
  expect(
    merge({ a: 1, b: 1 }, { a: 2, b: 1 }, { a: 1, b: 3, newer: true }),
  ).toEqual({ a: 2, b: 3, newer: true });
});

test('prose keeps their text and our lines that it lacks', () => {
  expect(
    merge({ body: 'one' }, { body: 'one\nours' }, { body: 'one\ntheirs' }),
  ).toEqual({ body: 'one\ntheirs\nours' });
});

test('lists take the additions and removals of both sides', () => {
  expect(
    merge({ list: [1, 2, 3] }, { list: [2, 3, 4] }, { list: [1, 2, 5] }),
  ).toEqual({ list: [2, 5, 4] });
});

test('fields that belong together come from one side', () => {
  expect(
    merge(
      { interval: 1, ease: 2 },
      { interval: 1, ease: 1.8 },
      { interval: 3, ease: 2.1 },
    ),
  ).toEqual({ interval: 1, ease: 1.8 });
});

test('without a base, a default does not overwrite a choice', () => {
  expect(merge(null, { color: 'gold' }, { color: 'blue' })).toEqual({
    color: 'blue',
  });
});

test('an edit beats a delete, and an untouched copy does not', () => {
  expect(merge({ a: 1 }, null, { a: 2 })).toEqual({ a: 2 });
  expect(merge({ a: 1 }, { a: 2 }, null)).toEqual({ a: 2 });
  expect(merge({ a: 1 }, null, { a: 1 })).toBeNull();
});

test('a text stays as written when the other side is an earlier draft of it', () => {
  const body = 'Thanks\nAmen\n\nHelp\nAmen';
  expect(merge(null, { body }, { body: 'Help\nAmen' })).toEqual({ body });
});
