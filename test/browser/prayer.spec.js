import { prayer } from '../../dev/demo/prayer.js';
import { TEST_LOGIN } from '../../dev/testLogin.js';
import {
  button,
  checkScreen,
  choose,
  expect,
  field,
  openTab,
  press,
  shown,
  test,
} from './support/fixtures.js';

test('cards are written, found, put away and prayed through', async ({
  openApp,
}) => {
  const page = await openApp({
    time: '2027-01-07T09:00',
    fill: async account => {
      await account.habits.choose([{ kind: 'prayer' }]);
      await prayer(account);
    },
  });
  await expect(button(page, /Prayer.*6 cards/)).toBeVisible();
  await openTab(page, 'Pray');
  await expect(button(page, /Mom.*Isaiah 41:10/)).toBeVisible();
  await checkScreen(page, 'pray');

  await press(page, 'New card');
  await choose(page, 'Topic');
  await field(page, 'Title').fill('Café outreach');
  await field(page, 'Linked verses').fill('John 4:35; Mark 23:1');
  await choose(page, 'World');
  await press(page, 'Save');
  await expect(shown(page, 'not a Bible passage')).toBeVisible();
  await checkScreen(page, 'pray-editor');
  await page.reload();
  await expect(field(page, 'Title')).toHaveValue('Café outreach');
  await field(page, 'Linked verses').fill('John 4:35');
  await press(page, 'Save');

  await openTab(page, 'Pray');
  await field(page, 'Search cards').fill('cafe');
  await press(page, /Café outreach.*John 4:35/);
  await expect(shown(page, 'four months')).toBeVisible();
  await checkScreen(page, 'pray-card');
  await press(page, 'Archive');
  await expect(shown(page, 'This card is archived')).toBeVisible();
  await press(page, 'Delete card');
  await expect(shown(page, 'No cards found')).toBeVisible();
  await press(page, 'Undo');
  await press(page, 'Clear');
  await choose(page, 'Archived');
  await expect(button(page, /Café outreach/)).toBeVisible();

  await press(page, 'Prayer settings');
  await press(page, 'Decrease: Cards each day');
  await checkScreen(page, 'pray-settings');
  await press(page, 'Back');
  await press(page, '5 cards: choose cards');
  await page.getByRole('checkbox', { name: 'Grandad' }).click();
  await checkScreen(page, 'pray-choose');
  await press(page, 'Pray for 4 cards');
  await expect(shown(page, 'I am with you')).toBeVisible();
  await checkScreen(page, 'pray-guided');
  for (const step of [1, 2, 3, 4]) {
    await expect(shown(page, `${step}/4`)).toBeVisible();
    await press(page, step === 2 ? 'Skip this card' : 'Amen');
  }
  await expect(shown(page, 'You prayed for 3 cards')).toBeVisible();
  await press(page, 'Done');
  await openTab(page, 'Today');
  await expect(page.getByRole('checkbox', { name: /Prayer/ })).toBeChecked();
});

test('a new browser refuses a wrong code, and can start over', async ({
  openApp,
}) => {
  let oldCode;
  const page = await openApp({
    isLocked: true,
    fill: async account => {
      await prayer(account);
      await account.records.saveMany(
        'prayerCards',
        Array.from({ length: 300 }, (_, index) => ({
          title: `Neighbour ${index}`,
        })),
      );
      oldCode = account.vault.getState().recoveryCode;
    },
  });
  await openTab(page, 'Pray');
  await expect(shown(page, 'a server that alters this page')).toBeVisible();
  await field(page, 'Recovery code').fill('0'.repeat(52));
  await press(page, 'Unlock');
  await expect(shown(page, 'not this account’s recovery code')).toBeVisible();
  await checkScreen(page, 'vault-unlock');

  await press(page, 'I have lost my code');
  await page.getByLabel('Password', { exact: true }).fill(TEST_LOGIN.password);
  await press(page, 'Start over');
  const newCode = await shown(page, /^(\w{4} ){12}\w{4}$/).textContent();
  await press(page, 'I have saved it');
  await expect(shown(page, 'Who is on your heart?')).toBeVisible();

  await page.goto(new URL('/recovery-code', page.url()).href);
  await field(page, 'Recovery code').fill(oldCode);
  await press(page, 'Unlock');
  await press(page, 'Back');
  await openTab(page, 'Pray');
  await expect(button(page, /Mom/)).toBeVisible();

  // A long list draws few rows, also while another screen covers it.
  await press(page, 'Begin guided prayer');
  await press(page, 'Amen');
  await expect(shown(page, /^2\/\d$/)).toBeVisible();
  expect(await page.getByText(/^Neighbour/).count()).toBeLessThan(100);

  await press(page, 'Close');
  await openTab(page, 'More');
  await press(page, /Settings/);
  await press(page, 'Sign out');
  await expect(page.getByRole('dialog')).toContainText(newCode);
});
