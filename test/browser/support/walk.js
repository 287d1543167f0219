import { expect } from '@playwright/test';
import { button, field, fillSignUp, press, shown } from './steps.js';

// What a user does at each step of the walk through the day's habits.

export const signUpForEveryHabit = async (page, url) => {
  await page.goto(`${url}/create-account`);
  await fillSignUp(page);
  await press(page, 'Create account');
  await expect(page.getByRole('checkbox')).toHaveCount(11);
  for (const habit of await page.getByRole('checkbox').all()) {
    await habit.click();
  }
  await press(page, 'Continue');
  await press(page, 'Start today');
};

export const markRead = async (page, ...headings) => {
  for (const name of headings) {
    await page.getByRole('heading', { name }).waitFor();
    await press(page, 'Mark as read');
  }
};

export const readPortion = async (page, day) => {
  const place = shown(page, /Step \d+ of \d+/);
  const [, steps] = (await place.textContent()).match(/of (\d+)/);
  for (let step = 1; step < steps; step += 1) {
    await press(page, /^Next: /);
  }
  await press(page, `Finish day ${day}`);
};

export const addVerse = async page => {
  await press(page, 'Add your first verse');
  await page.getByRole('textbox').fill('John 11:35');
  await press(page, 'Add John 11:35');
};

export const reviewVerse = async page => {
  await field(page, 'Type the first letter of each word').pressSequentially(
    'jw',
  );
  await expect(shown(page, '100%')).toBeVisible();
  await press(page, 'Finish');
};

/** Resolves the recovery code. */
export const addKeyAndCard = async page => {
  await press(page, 'Create my key');
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await press(page, 'Copy code');
  const code = await page.evaluate(() => navigator.clipboard.readText());
  await press(page, 'I have saved it');
  await press(page, 'Add a card');
  await field(page, 'Title').fill('Our church');
  await press(page, 'Save');
  return code;
};

export const prayAndGiveThanks = async (page, thanks) => {
  await press(page, 'Amen');
  await field(page, 'I am thankful for').fill(thanks);
  await press(page, 'Save');
};

export const addBook = async page => {
  await press(page, 'Find a book');
  await button(page, /The Pilgrim’s Progress/).click();
  await field(page, 'Length').fill('300');
  await page.getByRole('radio', { name: 'Weekly' }).click();
  await field(page, 'Target').fill('70');
  await press(page, 'Save');
};

export const logPages = async (page, count) => {
  await press(page, /^Log reading/);
  await field(page, 'Pages read').fill(String(count));
  await press(page, 'Save');
};
