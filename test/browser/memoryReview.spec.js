import {
  checkScreen,
  expect,
  field,
  openTab,
  press,
  shown,
  test,
} from './support/fixtures.js';
import {
  choices,
  fillBlanks,
  installRecogniser,
  wantedWord,
} from './support/memory.js';

const mode = (page, name) => page.getByRole('tab', { name });
const result = page => page.getByRole('alert').filter({ hasText: '%' });

test('a verse is reviewed in full, by missing word and aloud', async ({
  openApp,
}) => {
  // "The LORD is my shepherd; I shall not want."
  const page = await openApp({
    fill: account => account.memory.add('kjv', 'PSA.23.1'),
  });
  const say = await installRecogniser(page);
  await press(page, /^Scripture memory/);

  await mode(page, 'Every letter').click();
  await field(page, 'Type each word in full').pressSequentially(
    'the lord is my shez',
  );
  await page.keyboard.press('Backspace');
  await expect(mode(page, 'Missing word')).toBeDisabled();
  await checkScreen(page, 'review-full');
  await page.keyboard.type('pherd; i ');
  await press(page, 'Show word');
  await page.keyboard.type('not want');
  await expect(result(page)).toContainText('78%');
  await expect(result(page)).toContainText('Missed: “shepherd”, “shall”');

  await press(page, 'Try it again');
  await mode(page, 'Missing word').click();
  await expect(choices(page)).toHaveCount(4);
  await checkScreen(page, 'review-missing-word');
  await choices(page)
    .filter({ hasNotText: new RegExp(`^${await wantedWord(page)}$`) })
    .first()
    .click();
  await fillBlanks(page, 3, 1);
  await expect(result(page)).toContainText('67%');

  await press(page, 'Try it again');
  await mode(page, 'Speak').click();
  await press(page, 'Start listening');
  await press(page, 'Stop and check');
  await expect(shown(page, 'Nothing was heard')).toBeVisible();
  await press(page, 'Start listening');
  await say('the Lord is my shepherd');
  await checkScreen(page, 'review-speak');
  await say('I shall not want');
  await press(page, 'Stop and check');
  await expect(result(page)).toContainText('100%');

  await press(page, 'Finish');
  await checkScreen(page, 'review-finish');
  await press(page, 'Done');
  await openTab(page, 'Memorize');
  await press(page, /^Psalm 23:1/);
  await expect(page.getByRole('img', { name: /^shall, missed/ })).toBeVisible();
  await checkScreen(page, 'memory-verse');
});

test('a passage is learned part by part, and then reviewed', async ({
  openApp,
}) => {
  const page = await openApp({
    fill: account => account.memory.add('kjv', 'PRO.3.5-PRO.3.6'),
  });
  const parts = ['titlwathalnutou', 'iatwahahsdtp'];
  const letters = field(page, 'Type the first letter of each word');
  const recall = async text => {
    await letters.fill(text);
    await press(page, 'Continue');
  };

  await page.evaluate(() => delete window.SpeechRecognition);
  await press(page, /^Scripture memory/);
  await expect(mode(page, 'Speak')).toBeDisabled();
  await expect(shown(page, 'without sending your voice away')).toBeVisible();

  await press(page, 'New to you? Learn it first');
  for (const [index, part] of parts.entries()) {
    await expect(shown(page, `Part ${index + 1} of 2`)).toBeVisible();
    await press(page, 'Continue');
    await recall(part);
    if (index === 0) {
      await press(page, 'Show first letters');
      await letters.fill('tit');
      await checkScreen(page, 'learn');
    }
    await recall(part);
    await recall(part);
  }
  await recall(parts.join(''));
  await choices(page, 'Proverbs 3:5–6').click();
  await checkScreen(page, 'learn-reference');
  await press(page, 'Continue');

  await press(page, 'Review now');
  await letters.fill(parts.join(''));
  await expect(result(page)).toContainText('Due tomorrow');
});

test('a long passage is typed in full though its field is cleared on the way', async ({
  openApp,
}) => {
  let verse;
  const page = await openApp({
    fill: async account => {
      verse = await account.memory.add('kjv', 'PSA.23.4');
    },
  });
  await press(page, /^Scripture memory/);
  await mode(page, 'Every letter').click();
  const keys = field(page, 'Type each word in full');

  await keys.pressSequentially(verse.text.slice(0, 120));
  expect((await keys.inputValue()).length).toBeLessThan(20);
  await page.keyboard.type(verse.text.slice(120));
  await expect(result(page)).toContainText('100%');
});
