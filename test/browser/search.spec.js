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

const openSearch = async page => {
  await openTab(page, 'Bible');
  await press(page, 'Search the Bible');
  const query = field(page, 'Words or a reference');
  await expect(query).toBeFocused();
  return query;
};

test('Enter straight after typing opens the passage once', async ({
  openApp,
}) => {
  const page = await openApp();
  const query = await openSearch(page);
  for (const [typed, passage] of [
    ['Habakkuk 2:4', 'HAB.2.4'],
    ['Leviticus', 'LEV.1'],
    ['2john', '2JN.1'],
  ]) {
    await query.clear();
    await page.keyboard.type(`${typed}\n\n`);
    await expect(page).toHaveURL(new RegExp(`/passage/${passage}$`));
    await press(page, 'Back');
    await expect(query).toHaveValue(typed);
  }
});

test('a book is offered by its name in another language', async ({
  openApp,
}) => {
  const page = await openApp();
  const query = await openSearch(page);
  await query.fill('Hechos');
  await expect(button(page, 'Go to Acts 1')).toBeVisible();
  await checkScreen(page, 'search-foreign-book');
  await press(page, 'Go to Acts 1');
  await expect(page).toHaveURL(/\/passage\/ACT\.1$/);
});

test('a text that is too long is refused, and Clear readies the field', async ({
  openApp,
}) => {
  const page = await openApp();
  const query = await openSearch(page);
  await query.fill('and '.repeat(60));
  await expect(shown(page, 'Use at most 200 characters.')).toBeVisible();
  await expect(button(page, 'Retry')).toBeHidden();
  await checkScreen(page, 'search-too-long');

  await press(page, 'Clear');
  await page.keyboard.type('"jesus wept"');
  await expect(button(page, /^John 11:35/)).toBeVisible();
});

test.describe('in Swedish', () => {
  needPacks('swe1917');

  test('a numbered book is offered, and a psalm’s title opens in view', async ({
    openApp,
  }) => {
    const page = await openApp({ locale: 'sv-SE' });
    await openTab(page, /^Bibel/);
    await expect(shown(page, /I begynnelsen/)).toBeVisible();
    await press(page, 'Sök i Bibeln');
    const query = field(page, 'Ord eller bibelställe');
    await query.fill('5 Mos');
    await expect(button(page, /^Gå till .*Mosebok/)).toBeVisible();

    await query.fill('sångmästaren morgonrodnadens');
    await press(page, /^Psa.* 22:1/);
    await expect(
      page.getByTestId('chapter').getByText(/morgonrodnadens/i),
    ).toBeInViewport();
    await expect(button(page, 'Vers 2')).not.toHaveAttribute(
      'aria-current',
      'true',
    );
  });
});
