import { expect } from '@playwright/test';
import { shown } from './steps.js';

/** The words or references that can still be chosen. */
export const choices = (page, name) =>
  page
    .getByRole('group', { name: 'Choices' })
    .getByRole('button', { name, exact: true, disabled: false });

/** The word that the outlined blank hides. */
export const wantedWord = async page =>
  (
    await page
      .getByRole('img', { name: 'Missing word' })
      .locator('xpath=preceding-sibling::*')
      .textContent()
  ).replace(/[.,:;]/g, '');

/** Chooses the right word for each blank from `first` on, of `count` in all. */
export const fillBlanks = async (page, count, first = 0) => {
  for (let filled = first; filled < count; filled += 1) {
    await expect(shown(page, `${filled} of ${count} words`)).toBeVisible();
    await choices(page, await wantedWord(page)).click();
  }
};

/**
 * Gives the page an on-device recogniser, which a test browser lacks. Resolves
 * `say(text)`, after which the recogniser stops as a real one does at a pause.
 */
export const installRecogniser = async page => {
  await page.context().grantPermissions(['microphone']);
  await page.evaluate(() => {
    window.chrome ??= {};
    window.SpeechRecognition = class {
      static async available({ processLocally }) {
        return processLocally ? 'available' : 'unavailable';
      }
      start() {
        window.listening = this.processLocally && this;
      }
      stop() {
        window.listening = null;
        setTimeout(() => this.onend());
      }
      abort() {
        window.listening = null;
      }
    };
  });
  return async text => {
    await page.waitForFunction(() => window.listening);
    await page.evaluate(transcript => {
      window.listening.onresult({ results: [[{ transcript }]] });
      window.listening.stop();
    }, text);
  };
};
