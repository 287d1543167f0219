import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import axios from 'axios';
import { joinByLink } from '../../dev/joinByLink.js';
import { setUpVault } from '../../dev/setUpVault.js';
import { startPhone } from '../../dev/standInPhone.js';
import { COLLECTIONS } from '../../src/rules/collections/index.js';
import { allowListed } from '../../src/rules/crashReport.js';
import { connectTo } from '../../src/services/backend/backend.js';
import {
  MARKER,
  holdsMarker,
  markedRecord,
  readFolder,
} from '../support/marker.js';
import { inboxOf } from '../support/prayerGroup.js';
import { loginOf, syncAll } from '../support/world.js';

const SEALED = Object.keys(COLLECTIONS).filter(
  name => COLLECTIONS[name].kind === 'sealed',
);
const PHOTO = {
  type: 'image/jpeg',
  bytes: new Uint8Array(Buffer.from(MARKER)),
};

const seen = { requests: '', log: '' };
let folder;
let server;
let serverUrl;

// The real command, so that its whole output and its files can be searched.
beforeAll(async () => {
  folder = fs.mkdtempSync(path.join(os.tmpdir(), 'streamside-'));
  server = spawn(process.execPath, [path.resolve('cli/streamside.js')], {
    cwd: folder,
    env: { DATA_DIR: folder, PORT: '0', PACKS: 'core', LOG_LEVEL: 'debug' },
  });
  serverUrl = await new Promise((resolve, reject) => {
    const listen = text => {
      seen.log += text;
      const [url] = /http:\/\/[\w.]+:\d+/.exec(seen.log) ?? [];
      return url && resolve(url);
    };
    server.stdout.on('data', listen);
    server.stderr.on('data', listen);
    server.on('exit', () => reject(new Error(seen.log)));
  });
});

afterAll(async () => {
  if (server.kill('SIGKILL')) {
    await once(server, 'close');
  }
  fs.rmSync(folder, { recursive: true });
});

const recording = config => {
  const { url, params, headers, data = '' } = config;
  seen.requests += JSON.stringify([url, params, headers]) + Buffer.from(data);
  return axios.getAdapter('http')(config);
};

const addPhone = async (name, way) => {
  const phone = await startPhone({
    serverUrl,
    connect: url => connectTo(url, recording),
  });
  await phone.session[way](loginOf(name));
  return phone;
};

const placesWithMarker = () =>
  Object.entries({ ...seen, disk: readFolder(folder) })
    .filter(([, text]) => holdsMarker(text))
    .map(([place]) => place);

test('a marker in every sealed field and a photo reaches no request, database or log', async () => {
  const phone = await addPhone('owner', 'createAccount');
  const { records, media, groups } = phone.account;
  const code = await setUpVault(phone.account);
  const saved = {};
  const mediaKeys = [];
  const addFile = async () => {
    mediaKeys.push(await media.add(PHOTO));
    return mediaKeys.at(-1);
  };
  for (const name of SEALED) {
    saved[name] = await records.save(
      name,
      await markedRecord(COLLECTIONS[name], addFile),
    );
  }
  // Files are sealed even where the record that names them is not.
  const verse = await phone.account.memory.add('web', 'JHN.3.16');
  await records.save('memoryVerses', {
    id: verse.id,
    recordingKey: await addFile(),
  });

  const friend = await addPhone('member', 'createAccount');
  const groupId = await groups.create({ name: MARKER });
  await joinByLink(friend.account, await groups.invite(groupId));
  await groups.share(groupId, saved.prayerCards);
  await groups.postUpdate(groups.getState().inbox[0].id, { text: MARKER });
  await syncAll(phone, friend);

  // The marker did travel: those with a key can read it.
  expect(await inboxOf(friend)).toMatchObject([
    {
      groupName: MARKER,
      content: { title: MARKER, updates: [{ text: MARKER }] },
    },
  ]);
  const { account: second } = await addPhone('owner', 'signIn');
  await second.vault.unlock(code);
  for (const name of SEALED) {
    expect(await second.records.list(name)).toContainEqual(saved[name]);
  }
  for (const key of mediaKeys) {
    expect(Buffer.from((await second.media.read(key)).bytes).toString()).toBe(
      MARKER,
    );
  }

  expect(seen.log).toContain('/groups/:id/requests');
  expect(placesWithMarker()).toEqual([]);

  // The search does find a marker in something that is not sealed.
  await phone.account.bible.saveNote({ ref: 'JHN.1.1', body: MARKER });
  await syncAll(phone);
  expect(placesWithMarker()).toEqual(['requests', 'disk']);
});

test('a marker anywhere in a crash is left out of its report', () => {
  const frame = {
    filename: 'index.js',
    lineno: 1,
    vars: { card: MARKER },
    context_line: MARKER,
  };
  const report = allowListed({
    message: MARKER,
    extra: { card: MARKER },
    request: { url: `https://example.com/pray?search=${MARKER}` },
    breadcrumbs: [{ message: MARKER }],
    exception: {
      values: [
        { type: 'SyntaxError', value: MARKER, stacktrace: { frames: [frame] } },
      ],
    },
  });
  expect(report.exception.values[0].type).toBe('SyntaxError');
  expect(holdsMarker(JSON.stringify(report))).toBe(false);
});
