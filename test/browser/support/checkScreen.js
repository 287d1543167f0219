import { expect } from '@playwright/test';
import axe from 'axe-core';
import { PHONE, TABLET } from './chromium.js';

const SETTLE_MS = 400;

const photograph = async (page, file) => {
  const size = page.viewportSize();
  for (const [device, viewport] of Object.entries({
    phone: PHONE,
    tablet: TABLET,
  })) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({ path: `${file}.${device}.${colorScheme}.png` });
    }
  }
  await page.setViewportSize(size);
};

/**
 * Fails on a serious accessibility fault. With SCREENSHOTS set to a folder, it
 * also saves the screen at phone and tablet size, light and dark.
 */
export const checkScreen = async (page, name) => {
  if (process.env.SCREENSHOTS) {
    await photograph(page, `${process.env.SCREENSHOTS}/${name}`);
  }
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(axe.source);
  }
  const findFaults = async () => {
    const { violations } = await page.evaluate(() =>
      window.axe.run({ resultTypes: ['violations'], preload: false }),
    );
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`);
  };
  // Polled, because a control that is still fading has the wrong contrast.
  await expect
    .poll(findFaults, { message: name, timeout: 30000, intervals: [500, 5000] })
    .toEqual([]);
};
