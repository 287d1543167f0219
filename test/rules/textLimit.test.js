import { LIMITS } from '../../src/constants/limits.js';
import { notes } from '../../src/rules/collections/bible.js';
import { reflectionForm } from '../../src/rules/fasting/plans.js';
import { validateWith } from '../../src/rules/fields.js';
import { entryForm } from '../../src/rules/journal/entryForm.js';
import { wordingForm } from '../../src/rules/memory/forms.js';
import { cardForm } from '../../src/rules/prayer/cardForm.js';
import { mergeRecord } from '../../src/rules/records/merge.js';

const longest = letter => letter.repeat(LIMITS.textCharacters);

test.each([
  ['a journal entry', entryForm, 'body'],
  ['a prayer card', cardForm('en'), 'body'],
  ['a verse’s wording', wordingForm, 'text'],
  ['a fast’s reflection', reflectionForm, 'reflection'],
])('%s takes text up to the limit and no further', (_, form, field) => {
  const errorOf = text => validateWith(form)({ [field]: text })[field];
  expect(errorOf(longest('a'))).toBeUndefined();
  expect(errorOf(`${longest('a')}a`)).toBe('errors.textTooLong');
});

test('the limit never cuts a merge', () => {
  const note = { ref: 'JHN.3.16', updatedAt: '2027-01-07T09:00:00Z' };
  const merged = mergeRecord(notes, {
    base: { ...note, body: '' },
    ours: { ...note, body: longest('a') },
    theirs: { ...note, body: longest('b') },
  });
  expect(notes.schema.parse(merged).body).toHaveLength(
    2 * LIMITS.textCharacters + 1,
  );
});
