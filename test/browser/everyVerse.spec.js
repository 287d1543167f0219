import { startPhoneWith } from '../../dev/libraryPhone.js';
import { listTranslations } from '../../src/rules/bible/translations.js';
import {
  gradeTyping,
  readField,
  startTyping,
} from '../../src/rules/memory/typing.js';
import { splitWords } from '../../src/rules/memory/words.js';
import { expect, test } from './support/fixtures.js';

const isPassable = ({ text }) => {
  const words = splitWords(text);
  const answers = {
    firstLetter: words.map(({ word }) => word[0]).join(''),
    full: text,
  };
  return Object.entries(answers).every(
    ([mode, answer]) =>
      gradeTyping(readField(startTyping(words, mode), answer)).accuracy === 100,
  );
};

// It needs no browser, but the Bibles beyond the core, which `npm test` does without.
test('perfect typing scores 100 on every verse of every built Bible', async () => {
  test.slow();
  const { library } = await startPhoneWith([]);
  const bibles = listTranslations(library.getState().installed);
  expect(bibles.length).toBeGreaterThanOrEqual(2);

  for (const { id } of bibles) {
    const verses = await library.readPassage(id, 'GEN.1-REV.22');
    expect(verses.length, id).toBeGreaterThan(7000);
    expect
      .soft(verses.filter(verse => !isPassable(verse)).slice(0, 5), id)
      .toEqual([]);
  }
});
