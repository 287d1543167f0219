import fc from 'fast-check';
import { keepFieldShort } from '../../src/rules/memory/shortField.js';

// A key is typed, or null for backspace. The phone may ignore the clearing that follows it.
const typeIn = keys => {
  const seen = { field: '', longest: 0, typed: '', told: '' };
  let ignores;
  const report = keepFieldShort({
    clear: () => ignores || (seen.field = ''),
    onText: text => (seen.told = text),
  });
  for (const [key, isIgnored] of keys) {
    if (key || seen.field) {
      const press = text => (key ? text + key : text.slice(0, -1));
      ignores = isIgnored;
      seen.typed = press(seen.typed);
      seen.field = press(seen.field);
      seen.longest = Math.max(seen.longest, seen.field.length);
      report(seen.field);
    }
  }
  return seen;
};

test.each(['in the beginning ', 'itb'])(
  'typing "%s" on and on keeps the field short',
  words => {
    const text = words.repeat(300);
    const { longest, told } = typeIn([...text].map(key => [key]));
    expect(told).toBe(text);
    expect(longest).toBeLessThan(210);
  },
);

test('no key is lost or doubled, whether or not a clearing takes', () => {
  const key = fc.tuple(fc.constantFrom(...'abcd ', null), fc.boolean());
  fc.assert(
    fc.property(fc.array(key, { minLength: 600, maxLength: 900 }), keys => {
      const { typed, told } = typeIn(keys);
      expect(told).toBe(typed);
    }),
    { seed: 119, numRuns: 30 },
  );
});
