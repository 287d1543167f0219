import {
  checkScreen,
  expect,
  field,
  press,
  shown,
  test,
} from '../support/fixtures.js';

test('2. a first-letter review at 90% makes the verse due tomorrow', async ({
  openApp,
}) => {
  let phone;
  const page = await openApp({
    time: '2027-01-07T09:00',
    fill: account => {
      phone = account;
      // Ten words: "I can do all things through Christ which strengtheneth me."
      return account.memory.add('kjv', 'PHP.4.13');
    },
  });

  await press(page, /^Scripture memory/);
  const letters = field(page, 'Type the first letter of each word');
  await letters.pressSequentially('icdpt');
  await checkScreen(page, 'review');
  await letters.pressSequentially('tcwsm');

  await expect(shown(page, '90%')).toBeVisible();
  await expect(shown(page, 'Due tomorrow')).toBeVisible();
  await checkScreen(page, 'review-result');
  await expect
    .poll(async () => {
      await phone.sync.run();
      return phone.records.list('memoryVerses');
    })
    .toMatchObject([{ interval: 1, dueDate: '2027-01-08' }]);

  await press(page, 'Finish');
  await press(page, 'Done');
  await expect(shown(page, 'All done')).toBeVisible();
});
