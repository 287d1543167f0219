import { expect, field, press, shown, test } from '../support/fixtures.js';

test('3. "f" counts for the "g" of "grace"', async ({ openApp }) => {
  // "Grace be with you all. Amen."
  const page = await openApp({
    fill: account => account.memory.add('web', 'HEB.13.25'),
  });

  await press(page, /^Scripture memory/);
  await field(page, 'Type the first letter of each word').pressSequentially(
    'fbwyaa',
  );

  await expect(shown(page, '100%')).toBeVisible();
});
