import { randomUUID } from 'node:crypto';
import { LIMITS } from '../../src/constants/limits.js';
import { httpOf } from '../support/http.js';
import { setUpWorld, syncAll } from '../support/world.js';

const world = setUpWorld({ SENTRY_DSN: 'https://key@crashes.example/1' });
const { send, register } = httpOf(world);

const changesOf = (count, data) => ({
  changes: Array.from({ length: count }, (_, index) => ({
    changeId: randomUUID(),
    id: `n${index}`,
    baseRev: 0,
    data,
  })),
});

test('input past a limit gets a 4xx that names the cause', async () => {
  const as = await register();
  const put = (body, url = '/sync/notes') =>
    send('PUT', url, {
      as,
      body,
      headers: { 'content-type': 'application/json' },
    });
  const upload = (body, key = randomUUID()) =>
    send('POST', `/media?key=${key}`, {
      as,
      body,
      headers: { 'content-type': 'application/octet-stream' },
    });
  const deep = JSON.stringify(changesOf(1, 'deep')).replace(
    '"deep"',
    '['.repeat(50000) + ']'.repeat(50000),
  );

  for (const [reply, status, cause] of [
    [await put(changesOf(501, {})), 400, '500 changes'],
    [await put(changesOf(1, 'x'.repeat(LIMITS.requestBytes))), 413, '4 MB'],
    [await put(deep), 400, 'nest'],
    [await put('{"changes":'), 400, 'JSON'],
    [await put(changesOf(1, {}), '/sync/readerPrefs'), 400, 'collection'],
    [await upload(Buffer.alloc(LIMITS.mediaBytes + 1)), 413, '20 MB'],
    [await upload(Buffer.alloc(1), 'photo.jpg'), 400, 'key'],
    [await send('GET', '/sync/notes?since=1e30', { as }), 400, 'since'],
    [await register({ password: 'x'.repeat(257) }), 400, 'passwordTooLong'],
  ]) {
    expect([reply.status, reply.message]).toEqual([
      status,
      expect.stringContaining(cause),
    ]);
  }
  expect((await put(changesOf(500, '\0'))).status).toBe(200);
  expect(
    (await register({ email: 'nul@example.com', displayName: 'a\0b' })).status,
  ).toBeLessThan(500);
});

test('conflicts that would not fit in one reply ask for a smaller batch', async () => {
  const as = await register();
  for (const change of changesOf(3, 'x'.repeat(1500000)).changes) {
    await send('PUT', '/sync/notes', { as, body: { changes: [change] } });
  }
  expect(
    (await send('PUT', '/sync/notes', { as, body: changesOf(3, {}) })).status,
  ).toBe(413);
  expect(
    (await send('PUT', '/sync/notes', { as, body: changesOf(2, {}) })).results,
  ).toHaveLength(2);
});

test('the app never sends a request that the server would hang up on', async () => {
  const [phone, other] = [await world.addPhone(), await world.addPhone()];
  const note = length => ({
    ref: 'JHN.1.1',
    body: 'å'.repeat(length),
    updatedAt: phone.clock.stamp(),
  });
  await phone.account.records.saveMany('notes', [
    note(3000000),
    ...Array(25).fill(note(LIMITS.textCharacters)),
  ]);
  await syncAll(phone, other);

  const sizes = world.backend.requests.map(({ payload }) =>
    Buffer.byteLength(payload ?? ''),
  );
  expect(Math.max(...sizes)).toBeLessThan(LIMITS.requestBytes);
  expect(phone.account.sync.getState()).toMatchObject({
    refused: 1,
    refusal: 'tooLarge',
  });
  expect(await other.account.records.list('notes')).toHaveLength(25);
});

test('replies carry security headers, are not cached, and are compressed', async () => {
  const as = await register();
  await send('PUT', '/sync/notes', { as, body: changesOf(100, {}) });
  const { headers } = await send('GET', '/sync/notes', {
    as,
    headers: { 'accept-encoding': 'gzip' },
  });
  expect(headers).toMatchObject({
    'cache-control': 'no-store',
    'content-encoding': 'gzip',
    'content-security-policy': expect.stringMatching(
      /connect-src[^;]* https:\/\/crashes\.example(;|$)/,
    ),
    'x-content-type-options': 'nosniff',
  });
});
