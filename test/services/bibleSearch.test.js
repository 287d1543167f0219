import { openShelves } from '../../content/openShelves.js';
import { startPhone } from '../../dev/standInPhone.js';
import { createBibleSearch } from '../../src/stores/bibleSearch.js';

const KJV = { id: 'kjv', language: 'en' };

let library;
beforeAll(async () => {
  ({ library } = await startPhone({ shelves: await openShelves() }));
});

const start = async () => {
  const readTexts = jest.fn(library.readTexts);
  const search = createBibleSearch({ ...library, readTexts });
  await search.ask({ pack: KJV, scope: 'wholeBible' });
  const refs = () => search.getState().found.verses.map(({ ref }) => ref);
  return { search, readTexts, refs };
};

test('pages give every verse once, however often the list asks', async () => {
  const { search, refs } = await start();
  const { count } = await search.ask({ text: 'shepherd*' });
  while (refs().length < count) {
    await Promise.all([search.readMore(), search.readMore()]);
  }
  expect(refs()).toEqual((await library.search('kjv', 'shepherd*')).keys());
});

test('a scope keeps the text, and the counts of the other books', async () => {
  const { search, refs } = await start();
  await search.ask({ text: '"good shepherd"' });
  await search.ask({ scope: 'oldTestament' });
  expect(refs()).toEqual([]);
  expect(search.getState().found.counts).toEqual({ JHN: 2 });
});

test('a scope does not change what a word means', async () => {
  const { search, refs } = await start();
  const { counts } = await search.ask({ text: 'dan' });
  expect(await search.ask({ scope: 'newTestament' })).toMatchObject({
    count: 0,
    verses: [],
  });
  expect(search.getState().found.counts).toEqual(counts);

  await search.ask({ text: 'danci' });
  expect(refs()).toEqual(['LUK.15.25']);
});

test('a text is refused only past 200 characters', async () => {
  const { search } = await start();
  expect(await search.ask({ text: 'x'.repeat(200) })).toMatchObject({
    count: 0,
  });
  await search.ask({ text: 'x'.repeat(201) });
  expect(search.getState().error.key).toBe('errors.titleTooLong');
});

test('a slow read does not replace the results of a later key', async () => {
  const { search, readTexts, refs } = await start();
  readTexts.mockImplementationOnce(async (...asked) => {
    await search.ask({ text: '"jesus wept"' });
    return library.readTexts(...asked);
  });
  await search.ask({ text: 'jesus' });
  expect(search.getState().text).toBe('"jesus wept"');
  expect(refs()).toEqual(['JHN.11.35']);
});

test('the second page is not read while the typing goes on', async () => {
  const { search, readTexts } = await start();
  await search.ask({ text: 'the' });
  await Promise.all([search.readMore(), search.ask({ text: 'then' })]);
  expect(readTexts).toHaveBeenCalledTimes(2);
  expect(search.getState().text).toBe('then');
});

test('a page that fails keeps the verses before it, until a retry', async () => {
  const { search, readTexts, refs } = await start();
  await search.ask({ text: 'grace' });
  const before = refs();
  const failure = new Error('unreadable');
  readTexts.mockRejectedValueOnce(failure);
  await search.readMore();
  await search.readMore();
  expect(search.getState().error).toBe(failure);
  expect(refs()).toEqual(before);

  await search.ask();
  expect(search.getState().error).toBeUndefined();
});
