import { randomBytes, randomUUID } from 'node:crypto';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { TEST_LOGIN } from '../../dev/testLogin.js';
import { everyRow } from '../support/everyRow.js';
import { httpOf } from '../support/http.js';
import { setUpWorld } from '../support/world.js';

// These answer with a file, and so have no schema for their reply.
const PUBLIC_FILES = ['GET /*', 'GET /narration/:id/:file', 'GET /packs/:file'];
const PUBLIC = [
  ...PUBLIC_FILES,
  'GET /config',
  'GET /health',
  'GET /narration',
  'GET /openapi.json',
  'GET /packs',
  'GET /shared/:code',
  'POST /auth/code',
  'POST /auth/login',
  'POST /auth/refresh',
  'POST /auth/register',
  'POST /auth/reset',
];

let routes;
const collectRoutes = ({ fastify }) => {
  routes = [];
  fastify.addHook('onRoute', route =>
    routes.push({
      ...route,
      name: `${route.method.replace('HEAD', 'GET')} ${route.url}`,
    }),
  );
};
beforeAll(() => subscribe('fastify.initialization', collectRoutes));
afterAll(() => {
  unsubscribe('fastify.initialization', collectRoutes);
});

const world = setUpWorld();
const { send, register } = httpOf(world);
const guarded = () => routes.filter(({ name }) => !PUBLIC.includes(name));

test('no route answers without a token unless it is listed as public', async () => {
  const ended = await register();
  await send('POST', '/auth/logout', { as: ended });
  expect(guarded().length).toBeGreaterThan(30);
  for (const { name, method, url } of guarded()) {
    for (const as of [undefined, { accessToken: 'made.up.token' }, ended]) {
      const { status } = await send(method, url.replace(/:\w+/g, 'x'), { as });
      expect(`${name} ${status}`).toBe(`${name} 401`);
    }
  }
});

test('every route has schemas, and is in the OpenAPI document', async () => {
  const { paths } = await send('GET', '/openapi.json');
  const isDescribed = ({ name, url, schema }) =>
    schema?.response &&
    url.includes(':') === Boolean(schema.params) &&
    paths[url.replace(/:(\w+)/g, '{$1}')][name.split(' ')[0].toLowerCase()];
  const others = routes
    .filter(route => !isDescribed(route))
    .map(({ name }) => name);
  expect(new Set(others)).toEqual(new Set(PUBLIC_FILES));
});

// One id names all that the owner has, and one body has the fields of every route.
const id = randomUUID();
const bodyWith = text => {
  const key = randomBytes(32).toString('base64');
  return {
    ...{
      id,
      cardId: id,
      keyNumber: 1,
      revision: 1,
      isPair: false,
      members: [],
      dropped: [],
    },
    ...{ token: key, keyPublic: key, replaces: key, freshToken: key },
    ...{
      sealedName: text,
      sealedKey: text,
      sealedRing: text,
      ciphertext: text,
    },
    ...{
      title: text,
      type: 'custom',
      days: [['GEN.1']],
      weekdays: [1],
      progress: null,
    },
    ...{ createdOn: '2027-01-07', startDate: '2027-01-07' },
    ...{
      password: TEST_LOGIN.password,
      newPassword: TEST_LOGIN.password,
      code: '123456',
    },
    messages: [{ role: 'user', text }],
    changes: [{ changeId: id, id, baseRev: 0, data: text }],
  };
};
const OTHER_FIELDS = { 'PUT /groups/:id/key': { replaces: 1, keyNumber: 2 } };
const CREATING = [
  'PUT /sync/:collection',
  'PUT /vault',
  'POST /media',
  'POST /plans/:id/share',
  'POST /groups',
  'POST /groups/:id/invites',
  'POST /groups/:id/requests',
];

test('no route lets one user read or change what another has', async () => {
  const owner = await register({ email: 'owner@example.com' });
  const { devices } = await send('GET', '/account/devices', { as: owner });
  const visit = (as, name, text) => {
    const [method, path] = name.split(' ');
    const url = path
      .replace('devices/:id', `devices/${devices[0].id}`)
      .replace('/restored', '/restored?epoch=earlier')
      .replace(':userId', owner.user.id)
      .replace(':collection', 'notes')
      .replace(/:\w+/g, id);
    if (name === 'POST /media') {
      const headers = { 'content-type': 'application/octet-stream' };
      return send(method, `${url}?key=${id}`, {
        as,
        headers,
        body: Buffer.from(text),
      });
    }
    return send(method, url, {
      as,
      body: /POST|PUT/.test(method)
        ? { ...bodyWith(text), ...OTHER_FIELDS[name] }
        : undefined,
    });
  };
  for (const name of CREATING) {
    expect([name, (await visit(owner, name, 'PRIVATE0')).status]).toEqual([
      name,
      200,
    ]);
  }
  const isOwners = row => !row.startsWith('tries');
  const before = (await everyRow(world.backend.server.db)).filter(isOwners);

  for (const name of new Set(guarded().map(route => route.name))) {
    const stranger = await register({ email: `${randomUUID()}@example.com` });
    const { code, text } = await visit(stranger, name, 'STRANGER');
    // A route that finds the body invalid needs its fields added above.
    expect(`${name} ${code} ${text}`).not.toMatch(
      /PRIVATE0|owner@| invalid | serverFault /,
    );
    expect(`${name} ${text}`).not.toContain(owner.user.id);
  }
  expect(await everyRow(world.backend.server.db)).toEqual(
    expect.arrayContaining(before),
  );
});
