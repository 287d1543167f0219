import { setUpVault } from '../../dev/setUpVault.js';
import {
  button,
  checkScreen,
  expect,
  field,
  needPacks,
  openTab,
  press,
  shown,
  test,
} from './support/fixtures.js';

const openWorship = async (openApp, fill) => {
  const page = await openApp({ fill, time: '2027-01-07T17:00' });
  await openTab(page, 'More');
  await press(page, 'Family Worship');
  return page;
};

const continueTo = async (page, text) => {
  await press(page, 'Continue');
  await expect(shown(page, text)).toBeVisible();
};

test('a whole family worship with only the core library', async ({
  openApp,
}) => {
  const page = await openWorship(openApp, async account => {
    await setUpVault(account);
    await account.prayer.saveCard({ title: 'Grandad', body: 'His bad knee' });
  });
  await press(page, /^Reading/);
  await press(page, 'Psalms');
  await press(page, 'Chapter 23');
  await press(page, /Family memory verse/);
  await field(page, 'Reference').fill('John 99');
  await press(page, 'Save');
  await expect(shown(page, 'Type one passage')).toBeVisible();
  await field(page, 'Reference').fill('John 11:35');
  await press(page, 'Save');
  await press(page, /Prayer cards/);
  await page.getByRole('checkbox', { name: 'Grandad' }).click();
  await press(page, 'Done');
  await page.getByRole('checkbox', { name: 'Friday' }).click();
  await press(page, /^Reminder/);
  await press(page, /Set to 6:30/);

  await press(page, 'Begin worship');
  await expect(shown(page, 'is my shepherd')).toBeVisible();
  await continueTo(page, 'Let the youngest answer first.');
  await checkScreen(page, 'worship-ask');
  await continueTo(page, 'Jesus wept.');
  await press(page, 'Hide the words');
  await expect(shown(page, 'Jesus wept.')).toBeHidden();
  await continueTo(page, 'His bad knee');
  await checkScreen(page, 'worship-pray');
  await continueTo(page, 'Shout for joy');
  await checkScreen(page, 'worship-psalm');
  await press(page, 'Amen');
  await expect(shown(page, 'you begin at Psalm 24:1')).toBeVisible();
  await press(page, 'Done');

  await expect(shown(page, 'Next on Saturday')).toBeVisible();
  await expect(button(page, /Reading.*Psalm 24:1–10/)).toBeVisible();
  await press(page, 'History');
  await expect(button(page, /Psalm 23:1–6.*Psalm 100/)).toBeVisible();
  await checkScreen(page, 'worship-history');
});

test.describe('with the catechisms and songbooks', () => {
  needPacks('bsb', 'creeds', 'hymns', 'psalter');

  test('the family keeps its place in each', async ({ openApp }) => {
    const page = await openWorship(openApp);
    await press(page, /Catechism for Young Children/);
    await page.getByRole('radio', { name: /Shorter/ }).click();
    await expect(button(page, /Next song.*A Mighty Fortress/)).toBeVisible();
    await press(page, 'Begin worship');
    await continueTo(page, 'Let the youngest answer first.');
    await continueTo(page, 'What is the chief end of man?');
    await press(page, /Show/);
    await expect(shown(page, 'to glorify God')).toBeVisible();
    await checkScreen(page, 'worship-catechism');
    await continueTo(page, 'a lamp to my feet');
    await continueTo(page, 'Our Father in heaven');
    await continueTo(page, 'A mighty fortress is our God,');
    await press(page, 'Choose another');
    await field(page, 'Search').fill('it is well');
    await press(page, 'It Is Well with My Soul');
    await expect(shown(page, 'like a river, attendeth my way')).toBeVisible();
    await checkScreen(page, 'worship-hymn');
    await press(page, 'Amen');
    await press(page, 'Done');

    await expect(button(page, /Next question.*2\. What rule/)).toBeVisible();
    await press(page, /Songbook/);
    await page.getByRole('radio', { name: /Scottish Psalter/ }).click();
    await expect(button(page, /Next song.*Psalm 1$/)).toBeVisible();
    await checkScreen(page, 'worship');
  });
});
