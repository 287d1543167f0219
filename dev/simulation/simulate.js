import assert from 'node:assert/strict';
import { createChance } from './chance.js';
import { createSimulatedDevice } from './simulatedDevice.js';
import {
  SIMULATED_COLLECTIONS,
  createSimulatedUser,
  linesOf,
} from './simulatedUser.js';

const STEPS = 50;
const EXPECTED_FAILURES =
  /Killed|couldNotSave|signedOut|unreachable|signInEnded|epochChanged/;

const contentsOf = async device => {
  const { records } = await device.open();
  const contents = {};
  for (const name of SIMULATED_COLLECTIONS) {
    contents[name] = [...(await records.list(name))].sort((a, b) =>
      a.id.localeCompare(b.id),
    );
  }
  return JSON.parse(JSON.stringify(contents));
};

const checkOutcome = async ([first, ...others], newcomer, user) => {
  for (const device of [first, ...others, first, ...others, newcomer]) {
    // A sign-in that a replayed token ended is only found out now.
    const sync = async () => (await device.open()).engine.run();
    await sync().catch(sync);
  }
  // One is judged by what is on its disk, and the others by what is in memory.
  first.kill();
  const agreed = await contentsOf(newcomer);
  for (const device of [first, ...others]) {
    assert.deepEqual(await contentsOf(device), agreed);
    const { waiting, refused, unreadable } = (
      await device.open()
    ).engine.summarize();
    assert.equal(
      waiting + refused + unreadable,
      0,
      'Changes are left unsynced',
    );
  }
  const kept = Object.entries(agreed).flatMap(([name, list]) =>
    list.flatMap(record => linesOf(name, record)),
  );
  const lost = user.linesToKeep().filter(line => !kept.includes(line));
  assert.equal(lost.length, 0, `Lost: ${lost}`);
};

/**
 * One seeded life of an account on three devices. Throws unless they converge
 * with no saved text lost. `count(fault)` hears of each fault that strikes.
 */
export const simulate = async (seed, { backend, signIn, sealer, count }) => {
  const chance = createChance(seed);
  const user = createSimulatedUser(chance);
  const [strays, backups] = [[], []];
  let stepsLeft = STEPS;
  let isCalm = false;

  const strikes = (fault, share) =>
    !isCalm && chance.happens(share) && count(fault);

  // Other things happen while a request is in flight or an editor is open.
  const meanwhile = async (share = 0.15) => {
    while (stepsLeft > 0 && chance.happens(share)) {
      await step();
    }
  };

  const send = async request => {
    await meanwhile();
    if (strikes('duplicates', 0.1)) {
      strays.push(request);
    }
    assert.ok(!strikes('lost requests', 0.06));
    if (request.url !== '/auth/refresh' && strikes('expired tokens', 0.02)) {
      request.headers.set('authorization', 'Bearer expired');
    }
    const reply = await backend.adapter(request);
    await meanwhile();
    assert.ok(!strikes('lost replies', 0.08));
    return reply;
  };

  const [newcomer, ...devices] = [0, 1, 2, 3].map(() =>
    createSimulatedDevice({ signIn, sealer, send }),
  );
  const takeAny = list => list.splice(chance.below(list.length), 1)[0];

  const edit = async device =>
    user.act((await device.open()).records, () => meanwhile(0.4));
  const sync = async device => {
    const app = await device.open();
    if (!app.isSyncing) {
      app.isSyncing = true;
      await app.engine.run().finally(() => (app.isSyncing = false));
    }
  };
  const breakDisk = async device => {
    const kills = chance.happens(0.7);
    device.setFault({
      kills,
      afterWrites: chance.below(8),
      onStrike: () => count(kills ? 'kills' : 'full disks'),
    });
  };
  const deliverStray = async () =>
    strays.length > 0 && backend.adapter(takeAny(strays));
  const backUpOrRestore = async () => {
    if (backups.length > 0 && strikes('restores', 0.85)) {
      await takeAny(backups)();
    } else {
      backups.push(await backend.backUp());
    }
  };

  const ACTIONS = [
    [edit, 9],
    [sync, 8],
    [breakDisk, 2],
    [deliverStray, 1],
    [backUpOrRestore, 1],
  ].flatMap(([action, weight]) => Array(weight).fill(action));
  const step = () => {
    stepsLeft -= 1;
    return chance
      .pick(ACTIONS)(chance.pick(devices))
      .catch(error => {
        if (!EXPECTED_FAILURES.test(error.message)) {
          surprises.push(error);
        }
      });
  };

  // Collected, because one thrown inside a request would pass for a lost reply.
  const surprises = [];
  await meanwhile(1);
  assert.ifError(surprises[0]);
  isCalm = true;
  devices.forEach(device => device.setFault(null));
  await checkOutcome(devices, newcomer, user);
};
