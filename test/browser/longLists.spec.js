import {
  button,
  expect,
  field,
  openTab,
  press,
  test,
} from './support/fixtures.js';

// Every verse of Psalm 136 has these words.
const search = async page => {
  await openTab(page, 'Bible');
  await press(page, 'Search the Bible');
  await field(page, 'Words or a reference').fill('"kindness endures forever"');
  await button(page, /^1 Chronicles 16:34/).waitFor();
};

test('Tab goes through every row of a long list, forwards and back', async ({
  openApp,
}) => {
  const page = await openApp();
  const verse = number => button(page, new RegExp(`^Psalm 136:${number}\\b`));
  await search(page);
  await expect(async () => {
    await page.keyboard.press('Tab');
    await expect(verse(1)).toBeFocused({ timeout: 100 });
  }).toPass({ intervals: [0], timeout: 60000 });

  const tabTo = async (number, key) => {
    await verse(number).waitFor();
    await page.keyboard.press(key);
    await expect(verse(number)).toBeFocused();
  };
  for (let number = 2; number <= 26; number += 1) {
    await tabTo(number, 'Tab');
  }
  for (let number = 25; number >= 1; number -= 1) {
    await tabTo(number, 'Shift+Tab');
  }
});

test('a screen reader meets the rows of a scrolled list from top to bottom', async ({
  openApp,
}) => {
  const page = await openApp();
  await search(page);
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 300);
    await expect(button(page, /^Psalm 136:26/)).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [50] });

  await expect(async () => {
    const tops = await button(page, /\d:\d/).evaluateAll(rows =>
      rows.map(row => row.getBoundingClientRect().top),
    );
    expect(tops).toEqual(tops.toSorted((a, b) => a - b));
  }).toPass({ timeout: 15000 });
});
