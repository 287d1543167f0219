import { setUpWorld } from '../support/world.js';

const world = setUpWorld();

test('JSON is compressed, and a pack goes as it is, with its length', async () => {
  const get = url =>
    world.backend.server.inject({
      url,
      headers: { 'accept-encoding': 'gzip' },
    });
  const [{ file }] = world.backend.server.shelves[0].list();
  const pack = await get(`/packs/${file}`);

  expect((await get('/openapi.json')).headers['content-encoding']).toBe('gzip');
  expect(pack.statusCode).toBe(200);
  expect(pack.headers['content-encoding']).toBeUndefined();
  expect(Number(pack.headers['content-length'])).toBe(pack.rawPayload.length);
});
