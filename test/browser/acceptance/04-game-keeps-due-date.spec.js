import {
  checkScreen,
  expect,
  openTab,
  press,
  shown,
  test,
} from '../support/fixtures.js';
import { choices, fillBlanks } from '../support/memory.js';

const VERSE = 'In the beginning God created the heavens and the earth';
const WORDS = VERSE.split(' ');

const GAMES = {
  'Word order': async page => {
    await choices(page, 'earth').click();
    await expect(choices(page, 'earth, not this one')).toBeVisible();
    await checkScreen(page, 'game-word-order');
    // Whichever "the" is left fits.
    for (const word of WORDS) {
      await choices(page, word).first().click();
    }
    await press(page, 'Continue');
  },

  'Vanishing words': async page => {
    for (const count of [4, 7, 10]) {
      await fillBlanks(page, count);
      await press(page, 'Continue');
    }
  },

  'Match the reference': async page => {
    await expect(choices(page)).toHaveCount(4);
    await choices(page, 'Genesis 1:1').click();
    await press(page, 'Continue');
  },

  'Spot the wrong word': async page => {
    await expect(choices(page)).toHaveCount(WORDS.length);
    await checkScreen(page, 'game-wrong-word');
    const tiles = await choices(page).allInnerTexts();
    const at = tiles.findIndex(
      (tile, index) => tile.replace(/[.,]/, '') !== WORDS[index],
    );
    await choices(page).nth(at).click();
    await expect(shown(page, `It says “${WORDS[at]}”`)).toBeVisible();
    await press(page, 'Continue');
  },
};

test('4. no game changes when a verse is due', async ({ openApp }) => {
  let phone;
  let verse;
  const page = await openApp({
    fill: async account => {
      phone = account;
      verse = await account.memory.add('web', 'GEN.1.1');
    },
  });

  await openTab(page, 'Memorize');
  await press(page, /^Games/);
  await checkScreen(page, 'games');
  for (const [name, play] of Object.entries(GAMES)) {
    await press(page, new RegExp(`^${name}`));
    await play(page);
    await expect(shown(page, 'Well played')).toBeVisible();
    await press(page, 'Done');
  }
  await press(page, 'Back');
  await expect(shown(page, '1 verse due')).toBeVisible();

  // Once a later change has reached the other phone, so has anything a game wrote.
  await press(page, 'Review settings');
  await press(page, 'Increase: Accuracy goal');
  await expect
    .poll(async () => {
      await phone.sync.run();
      return phone.records.list('memoryPrefs');
    })
    .toHaveLength(1);
  expect(await phone.records.list('memoryVerses')).toEqual([verse]);
  expect(await phone.records.list('reviewLogs')).toEqual([]);
});
