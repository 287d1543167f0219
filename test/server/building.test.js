import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { Worker } from 'node:worker_threads';
import { buildInBackground } from '../../cli/packs.js';
import { startServer } from '../../cli/serve.js';

// The builder's thread says only what a test makes it say, and when.
jest.mock('node:worker_threads', () => {
  const { EventEmitter } = require('node:events');
  return {
    ...jest.requireActual('node:worker_threads'),
    Worker: jest.fn(() =>
      Object.assign(new EventEmitter(), { terminate: () => {} }),
    ),
  };
});

const SWEDISH = { id: 'swe1917', kind: 'bible', title: 'Bibeln 1917' };

let DATA_DIR;
let server;
let builder;
let catalog;

// Each test starts with the catalog asked for, and no word from the builder.
beforeEach(async () => {
  DATA_DIR = fs.mkdtempSync(path.join(os.tmpdir(), 'streamside-'));
  const started = await startServer({ DATA_DIR, PORT: '0', PACKS: 'core' });
  server = started.server;
  buildInBackground(server);
  builder = Worker.mock.results.at(-1).value;

  catalog = fetch(`${started.url}/packs`).then(reply => reply.json());
  await once(server.server, 'request');
  expect((await fetch(`${started.url}/health`)).status).toBe(200);
});

afterEach(async () => {
  await server.close();
  fs.rmSync(DATA_DIR, { recursive: true });
});

test('the first catalog after a start lists what is being built', async () => {
  builder.emit('message', { waiting: [SWEDISH], failed: [] });
  expect((await catalog).building).toEqual([SWEDISH]);
});

test('a pack that failed is missing only while the server has none', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const since = { id: 'kjv', kind: 'bible', title: 'King James Version' };
  builder.emit('message', { waiting: [], failed: [SWEDISH, since] });
  expect((await catalog).missing).toEqual([SWEDISH]);
});

test('the core is listed even if the builder cannot start', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  builder.emit('error', new Error('There is no pack "bbs".'));
  expect((await catalog).packs.map(({ id }) => id)).toContain('kjv');
});
