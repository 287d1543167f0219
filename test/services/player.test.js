import { openShelf } from '../../content/packShelf.js';
import { setUpVault } from '../../dev/setUpVault.js';
import { startPhone } from '../../dev/standInPhone.js';
import { TEST_LOGIN } from '../../dev/testLogin.js';
import { startThrowAwayServer } from '../../dev/throwAwayServer.js';
import { addToneNarration } from '../../dev/toneNarration.js';
import { booksOf } from '../../src/rules/listening/narrations.js';
import { createCarWriter } from '../../src/services/player/car.js';
import { itemsOfAll } from '../../src/services/player/queueLoader.js';
import { SHORT_DEVOTIONAL } from '../support/shortDevotional.js';

const BIBLE = { kind: 'bible', translation: 'web' };
const RADIO = {
  kind: 'radio',
  playlist: 'all',
  pauseSeconds: 20,
  repeats: 1,
  loop: true,
};
const HOUR = 3600000;

let server;
let phone;
let accounts = 0;

beforeAll(async () => {
  server = await startThrowAwayServer();
  await addToneNarration(server.folder);
  await openShelf(`${server.folder}/packs`).build(SHORT_DEVOTIONAL);
});
afterEach(() => phone.close());
afterAll(() => server.discard());

const open = async options => {
  const login = {
    ...TEST_LOGIN,
    email: `listener${(accounts += 1)}@example.org`,
  };
  phone = await server.addAccount(login, null, {
    time: '2027-01-07T09:00',
    ...options,
  });
  return phone.account;
};

const settle = () => new Promise(resolve => setTimeout(resolve));

/** Lets time pass, and gives the player's state. */
const listen = async (ms = 1) => {
  phone.device.listenFor(ms);
  await settle();
  return phone.account.player.getState();
};

const play = async (programme, place) => {
  await phone.account.player.start(programme, place);
  return listen();
};

const breakAudio = chapter =>
  phone.device.brokenAudio.add(
    `${server.url}/narration/web-audio/${chapter}.wav`,
  );

const loggedHabits = async () =>
  (await phone.account.records.list('habitLogs'))
    .map(log => `${log.habitKind} ${log.date}`)
    .sort();

test('the next chapter follows, in the device’s voice where the narration ends', async () => {
  await open();
  expect(await play(BIBLE, { passage: 'PSA.23.6' })).toMatchObject({
    status: 'playing',
    ref: 'PSA.23.6',
    item: { kind: 'audio', title: 'Psalm 23', subtitle: 'WEB · Test tone' },
  });
  expect((await listen(10000)).ref).toBe('PSA.24.1');
  expect(await listen(70000)).toMatchObject({
    ref: 'PSA.25.1',
    item: { kind: 'speech', subtitle: 'WEB · Device voice' },
  });
});

test('reading goes on past the end of a queue, and stops at the end of the Bible', async () => {
  await open();
  await play(BIBLE, { passage: 'PSA.110' });
  expect((await listen(24 * HOUR)).item.part).toBe('PRO.1');
  await play(BIBLE, { passage: 'REV.22.21' });
  expect((await listen(HOUR)).status).toBe('ended');
});

test('after a restart it resumes at the verse where it stopped, unless it was closed', async () => {
  const restart = async () => {
    // A killed app closes nothing, and its player forgets its queue.
    const fresh = await startPhone();
    const { player, listenFor } = fresh.device;
    phone = await startPhone({
      device: { ...phone.device, player, listenFor },
    });
    await phone.account.player.restore();
    return phone.account.player;
  };
  await open();
  await play(BIBLE, { passage: 'PSA.23' });
  await listen(20000);

  const player = await restart();
  expect(player.getState()).toMatchObject({
    status: 'paused',
    ref: 'PSA.23.3',
  });
  await player.resume();
  expect(await listen()).toMatchObject({ status: 'playing', ref: 'PSA.23.3' });

  await player.stop();
  expect((await restart()).getState().status).toBe('idle');
});

test('when audio fails, the device’s voice reads on until there is a download', async () => {
  const { narration, player } = await open();
  const [psalms] = booksOf((await narration.list())[0]);
  await play(BIBLE, { passage: 'PSA.23.4' });
  breakAudio('PSA.23');
  await expect(narration.download('web-audio', psalms)).rejects.toThrow(
    'listening.errors.download',
  );

  await listen();
  expect(await listen()).toMatchObject({
    status: 'playing',
    isStandIn: true,
    ref: 'PSA.23.4',
    item: { kind: 'speech' },
  });
  await player.choose({ skip: 'chapter' });
  await settle();
  await player.skip(1);
  expect((await listen()).item).toMatchObject({
    kind: 'audio',
    part: 'PSA.24',
  });
});

test('with no voice, a failure is named and Play tries again', async () => {
  const { player } = await open({ voices: [] });
  expect(await play(BIBLE, { passage: 'JHN.1' })).toMatchObject({
    status: 'failed',
    error: 'noVoice',
  });

  breakAudio('PSA.23');
  expect(await play(BIBLE, { passage: 'PSA.23.2' })).toMatchObject({
    status: 'failed',
    error: 'unplayable',
    isStandIn: false,
  });
  phone.device.brokenAudio.clear();
  await player.resume();
  expect(await listen()).toMatchObject({ status: 'playing', ref: 'PSA.23.2' });
});

test('a plan’s portion is heard exactly, and only its end finishes the day', async () => {
  const { plans } = await open();
  const refs = ['PSA.23.5-PSA.24.2', 'JHN.11.35'];
  const plan = await plans.create({
    title: 'Comfort',
    type: 'custom',
    days: [refs, ['PSA.25']],
  });
  expect(
    (await play({ ...BIBLE, kind: 'plan', planId: plan.id, dayIndex: 0, refs }))
      .ref,
  ).toBe('PSA.23.5');
  expect((await listen(30000)).ref).toBe('PSA.24.2');
  expect((await listen(1000)).item.text).toBe('Jesus wept.');
  expect(await loggedHabits()).toEqual([]);

  await listen(HOUR);
  expect(await plans.listPortions()).toMatchObject([{ isDone: true, read: 1 }]);
  expect(await loggedHabits()).toEqual(['plan 2027-01-07']);
});

test('three verses loop with their pauses while no JavaScript runs', async () => {
  const { memory, device } = await open();
  for (const ref of ['PSA.23.3', 'PSA.23.1', 'PSA.23.2']) {
    await memory.add('web', ref);
  }
  await play(RADIO);
  const heard = [];
  device.player.onState(
    ({ status, item }) =>
      status === 'loading' && heard.push(`${item.title} ${item.kind}`),
  );
  device.listenFor(3 * 27000);
  expect(heard).toEqual([
    'Psalm 23:1 pause',
    'Psalm 23:2 audio',
    'Psalm 23:2 pause',
    'Psalm 23:3 audio',
    'Psalm 23:3 pause',
    'Psalm 23:1 audio',
  ]);
});

test('the device’s voice stands in for a recording that will not play, and for that verse alone', async () => {
  const account = await open();
  await setUpVault(account);
  const verse = await account.memory.add('web', 'GEN.1.1');
  await account.memory.add('web', 'PSA.23.1');
  await account.recordings.save(verse.id, {
    bytes: new Uint8Array(9),
    type: 'audio/webm',
    durationMs: 4321,
  });
  const { item } = await play({ ...RADIO, voice: 'mine' });
  phone.device.brokenAudio.add(item.uri);

  await listen();
  expect(await listen()).toMatchObject({
    status: 'playing',
    isStandIn: true,
    item: { kind: 'speech', part: verse.id },
  });
  await account.player.skip(1);
  expect((await listen()).item.subtitle).toBe('Test tone');
});

test('Verse Radio follows its playlist, voice, pause and repeats', async () => {
  const account = await open();
  const { memory, records, recordings, player } = account;
  await setUpVault(account);
  const recorded = await memory.add('web', 'GEN.1.1');
  const filed = await memory.add('web', 'PSA.23.1-PSA.23.2');
  await memory.add('kjv', 'PSA.24.1');
  await records.save('memoryVerses', {
    id: filed.id,
    collections: ['Rest'],
    dueDate: '2027-02-01',
  });
  await recordings.save(recorded.id, {
    bytes: new Uint8Array(9),
    type: 'audio/mp4',
    durationMs: 4321,
  });
  const itemsOf = async choices =>
    itemsOfAll(await player.open({ ...RADIO, ...choices }));
  const voicesOf = async choices =>
    (await itemsOf(choices))
      .filter(item => item.kind === 'pause')
      .map(item => item.subtitle);

  expect(await voicesOf({ voice: 'mine' })).toEqual([
    'My recording',
    'Test tone',
    'Device voice',
  ]);
  // The narration of one translation never reads a verse of another.
  expect(await voicesOf({ voice: 'web-audio', playlist: 'due' })).toEqual([
    'Device voice',
    'Device voice',
  ]);
  const twice = await itemsOf({
    playlist: 'collection',
    collection: 'Rest',
    pauseSeconds: null,
    repeats: 2,
  });
  expect(twice.map(item => `${item.kind} ${item.durationMs}`)).toEqual([
    'audio 14000',
    'pause 14000',
    'audio 14000',
    'pause 14000',
  ]);
});

test('the car gets every kind of listening, and what it finishes is logged on its own day', async () => {
  const account = await open({ hasCar: true });
  const { device, plans, memory } = account;
  await plans.create({
    title: 'Comfort',
    type: 'custom',
    days: [['PSA.23'], ['PSA.25']],
  });
  await memory.add('web', 'PSA.23.1');
  await createCarWriter(account)();

  const { catalog, queues } = device.dashboard;
  const leavesOf = node => node.children?.flatMap(leavesOf) ?? [node];
  const [bible, portions, devotionals, stations] =
    catalog.children.map(leavesOf);
  expect(bible).toHaveLength(1189);
  expect(
    bible.filter(
      row => queues.get(row.queue).items[row.index].title !== row.title,
    ),
  ).toEqual([]);
  expect(queues.get('MAL').next).toBe('MAT');
  expect(portions.map(row => row.subtitle)).toEqual([
    'Comfort · Day 1',
    'Comfort · Day 2',
  ]);
  expect(stations.map(row => queues.get(row.queue).loop)).toEqual([true, true]);

  phone.close();
  for (const { queue } of [portions[0], devotionals[1]]) {
    await device.player.load(queues.get(queue), { index: 0, positionMs: 0 });
    device.listenFor(HOUR);
  }
  device.setTime('2027-01-09T08:00');
  phone = await startPhone({ device });
  await phone.account.player.restore();
  expect(await loggedHabits()).toEqual([
    'evening 2027-01-07',
    'plan 2027-01-07',
  ]);
});
