import { startStandInBackend } from '../../dev/standInBackend.js';
import { httpOf } from '../support/http.js';
import { setUpLocalServer } from '../support/localServer.js';

let asked;
let answer;
const catalog = setUpLocalServer((request, response) => {
  asked.push(new URL(request.url, catalog.url));
  answer(response);
});
const answerWith = docs => {
  answer = response => response.end(JSON.stringify({ docs }));
};

const world = {};
const { send, register } = httpOf(world);
afterEach(() => world.backend.close());

const startSearch = async BOOK_CATALOG_URL => {
  asked = [];
  world.backend = await startStandInBackend({ BOOK_CATALOG_URL });
  const as = await register();
  return q => send('GET', '/books/search', { as, query: { q } });
};

test('with no catalogue, the classics are found as people type them', async () => {
  const search = await startSearch('');
  for (const [text, title] of [
    ["pilgrim's progress", 'The Pilgrim’s Progress'],
    ['MERE CHRIST by CS Lewis', 'Mere Christianity'],
    ['j.i. packer knowing', 'Knowing God'],
    ['pensees', 'Pensées'],
  ]) {
    expect((await search(text)).books).toEqual([
      { title, author: expect.any(String) },
    ]);
  }
  expect(await search('9781234567897')).toMatchObject({
    books: [],
    catalog: 'notAsked',
  });
  expect((await search('x'.repeat(201))).status).toBe(400);
});

test('a catalogue adds books and lengths, and looks up an ISBN', async () => {
  const search = await startSearch(`${catalog.url}/library`);
  answerWith([
    { title: 'Knowing God Better', number_of_pages_median: -1 },
    { author_name: ['No Title'] },
    {
      title: 'Knowing god',
      author_name: ['J.I. Packer'],
      number_of_pages_median: 300,
    },
  ]);
  expect((await search('Knowing: "God" &')).books).toEqual([
    { title: 'Knowing God', author: 'J. I. Packer', pages: 300 },
    { title: 'Knowing God Better', author: '' },
  ]);
  expect((await search('1-234-56789-x')).books[0].isbn).toBe('123456789X');
  expect(
    asked.map(url => `${url.pathname} ${url.searchParams.get('q')}`),
  ).toEqual([
    '/library/search.json knowing god',
    '/library/search.json isbn:123456789X',
  ]);
});

test('a catalogue that fails is reported, and the classics still come', async () => {
  const search = await startSearch(catalog.url);
  const failures = [
    response => response.destroy(),
    response => response.writeHead(503).end(),
    response => response.end('<html>'),
    response =>
      response.writeHead(302, { location: `${catalog.url}/moved` }).end(),
  ];
  for (answer of failures) {
    expect(await search('bruised reed')).toMatchObject({
      status: 200,
      catalog: 'unreachable',
      books: [{ author: 'Richard Sibbes' }],
    });
  }
  expect(asked).toHaveLength(failures.length);

  answer = response => response.writeHead(422).end();
  expect((await search('If')).catalog).toBe('answered');
});
