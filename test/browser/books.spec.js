import { once } from 'node:events';
import http from 'node:http';
import { books } from '../../dev/demo/books.js';
import {
  test as base,
  button,
  checkScreen,
  expect,
  field,
  openTab,
  press,
  shown,
} from './support/fixtures.js';

// A catalogue that knows no book, and drops every call while it `isDown`.
const test = base.extend({
  catalog: [{ isDown: true }, { option: true }],
  serverSettings: async ({ catalog }, provide) => {
    const server = http
      .createServer((request, response) =>
        catalog.isDown ? response.destroy() : response.end('{"docs":[]}'),
      )
      .listen(0, '127.0.0.1');
    await once(server, 'listening');
    await provide({
      BOOK_CATALOG_URL: `http://127.0.0.1:${server.address().port}`,
    });
    server.close();
  },
});

test('a book goes from a mistyped ISBN to the shelf', async ({
  openApp,
  catalog,
}) => {
  const page = await openApp({ time: '2027-01-20T09:00', fill: books });
  await openTab(page, 'More');
  await press(page, 'Book Tracker');
  await button(page, /Knowing God/).waitFor();
  await checkScreen(page, 'books');
  await press(page, 'Scheduled Reading');
  await expect(shown(page, '9 days in a row')).toBeVisible();
  await checkScreen(page, 'books-schedule');
  await press(page, 'Back');

  await press(page, 'Add a book');
  const search = field(page, 'Title, author or ISBN');
  await search.fill('978-1-23456-789-0');
  await press(page, 'Search');
  await expect(shown(page, 'A digit in this ISBN is wrong')).toBeVisible();
  await expect(search).toHaveValue('978-1-23456-789-0');
  await checkScreen(page, 'books-search');
  await search.fill('978-1-23456-789-7');
  await press(page, 'Search');
  await expect(shown(page, 'catalog cannot be reached')).toBeVisible();
  await expect(search).toHaveValue('978-1-23456-789-7');
  catalog.isDown = false;
  await press(page, 'Retry');
  await expect(field(page, 'ISBN (optional)')).toHaveValue('9781234567897');
  await field(page, 'Title').fill('Letters from Home');
  await field(page, 'Length').fill('140');
  await field(page, 'Target').fill('70');
  await press(page, 'Save');

  await press(page, /Letters from Home/);
  const logPlace = async place => {
    await press(page, 'Log reading');
    await page.getByRole('tab', { name: 'Where I am' }).click();
    await field(page, 'I am on page').fill(place);
    await press(page, 'Save');
  };
  await logPlace('30');
  await press(page, /^30 pages/);
  await field(page, 'Pages read').fill('40');
  await press(page, /^Day/);
  await button(page, 'Wednesday, January 20').click();
  await press(page, 'Save');
  await expect(shown(page, '40 / 140 pages')).toBeVisible();
  await expect(shown(page, 'Projected finish: Jan 30, 2027')).toBeVisible();
  await checkScreen(page, 'book');

  await logPlace('140');
  await expect(shown(page, 'The book is on your shelf')).toBeVisible();
  await press(page, 'Undo');
  await expect(shown(page, '40 / 140 pages')).toBeVisible();
  await press(page, 'Edit book');
  await page.getByRole('radio', { name: 'Monthly' }).click();
  await press(page, 'Save');
  await expect(
    shown(page, '30 pages to go by Sunday, January 31'),
  ).toBeVisible();
  await press(page, 'Mark as finished');
  await press(page, 'Back');
  await page.getByRole('tab', { name: 'Finished' }).click();
  await expect(shown(page, '2 books in 2027')).toBeVisible();
});
