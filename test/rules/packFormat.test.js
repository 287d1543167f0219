import { encodePack, openPack } from '../../src/rules/packs/packFormat.js';

const KEYS = ['a', 'b', 'c', 'd'];

const openCounted = async () => {
  const file = encodePack(
    {},
    KEYS.map(key => [key, { key }]),
  );
  const readRange = jest.fn(async (start, length) =>
    file.slice(start, start + length),
  );
  const pack = await openPack(readRange);
  const countReads = async () => {
    readRange.mockClear();
    expect(await Promise.all(KEYS.map(pack.read))).toEqual(
      KEYS.map(key => ({ key })),
    );
    return readRange.mock.calls.length;
  };
  return { pack, countReads };
};

test('parts that were read ahead need no read until they are let go', async () => {
  const { pack, countReads } = await openCounted();
  const wanted = new AbortController();
  await pack.readAhead('b', 'c', wanted.signal);
  expect(await countReads()).toBe(2);
  wanted.abort();
  expect(await countReads()).toBe(4);
});

test('parts that are let go while being read are not kept', async () => {
  const { pack } = await openCounted();
  const wanted = new AbortController();
  const reading = pack.readAhead('a', 'd', wanted.signal);
  wanted.abort();
  await reading;
  expect(pack.bytesAhead()).toBe(0);
});
