import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { Refusal } from '../rules/Refusal.js';
import { signedInReply } from '../rules/api/auth.js';
import { vaultReply } from '../rules/api/vault.js';
import {
  fromRecoveryCode,
  toRecoveryCode,
} from '../rules/vault/recoveryCode.js';
import { deriveKeys } from '../services/vault/sealer.js';

const statusOf = ({ keyPublic, codes, noted }) => {
  if (!codes[keyPublic]) {
    return keyPublic ? 'locked' : 'new';
  }
  return noted === keyPublic ? 'unlocked' : 'unnoted';
};

const toState = held => ({
  status: statusOf(held),
  recoveryCode: held.codes[held.keyPublic] ?? null,
  hasLostCode: held.formerKeys.some(key => !held.codes[key]),
});

/**
 * The user's key. `status` is new (the account has none), locked (this device
 * lacks it), unnoted (its recovery code is still to be written down) or unlocked.
 */
export const openVaultStore = async ({
  device,
  connect,
  accountId,
  user,
  backend,
  sealer,
  syncEngine,
  sync,
  onErase,
}) => {
  const secretName = `vault.${accountId}`;
  // `keyPublic` is the account's key as last heard. `codes` is by public key.
  let held = JSON.parse((await device.secrets.get(secretName)) ?? 'null') ?? {
    keyPublic: user.keyPublic,
    formerKeys: [],
    codes: {},
    noted: null,
  };
  let isChecked = false;
  let isUnlocking = false;
  const store = createStore(() => toState(held));
  const inTurn = pLimit(1);

  const loadKeys = async () => {
    const codes = Object.values(held.codes);
    if (codes.length > 0) {
      const cipher = await sealer.loadCipher();
      sealer.setKeys(
        codes.map(code => deriveKeys(cipher, fromRecoveryCode(code))),
        held.keyPublic,
      );
    }
  };

  const keep = async fields => {
    const next = { ...held, ...fields };
    await device.secrets.set(secretName, JSON.stringify(next));
    held = next;
    await loadKeys();
    if (!isUnlocking) {
      store.setState(toState(held));
    }
  };

  const withCode = (keyPublic, seed) => ({
    codes: { ...held.codes, [keyPublic]: toRecoveryCode(seed) },
  });

  const ask = async (method, url, body) => {
    await keep(await backend.call(method, url, { body, reply: vaultReply }));
    isChecked = true;
  };

  // Offering our key also gives it back to a server restored from before it was set.
  const check = () =>
    held.codes[held.keyPublic]
      ? ask('put', '/vault', { keyPublic: held.keyPublic })
      : ask('get', '/vault');

  // The seed is stored before the server hears of it, so a lost reply loses nothing.
  const makeKey = async () => {
    const cipher = await sealer.loadCipher();
    const seed = cipher.randomKey();
    const { keyPublic } = deriveKeys(cipher, seed);
    await keep(withCode(keyPublic, seed));
    return keyPublic;
  };

  const setUp = async () => {
    await check();
    if (!held.keyPublic) {
      await ask('put', '/vault', { keyPublic: await makeKey() });
    }
  };

  const takeCode = async code => {
    const seed = fromRecoveryCode(code);
    const { keyPublic } = deriveKeys(await sealer.loadCipher(), seed);
    if (keyPublic !== held.keyPublic) {
      await check();
    }
    if (![held.keyPublic, ...held.formerKeys].includes(keyPublic)) {
      throw new Refusal('vault.errors.wrongCode');
    }
    await keep({
      ...withCode(keyPublic, seed),
      ...(keyPublic === held.keyPublic && { noted: keyPublic }),
    });
    if (statusOf(held) === 'locked') {
      throw new Refusal('vault.errors.earlierCode');
    }
  };

  // Screens open once the sealed records are here, or they would first show as empty.
  const unlock = async code => {
    isUnlocking = true;
    try {
      await inTurn(takeCode, code);
      await sync.retry();
    } finally {
      isUnlocking = false;
      store.setState(toState(held));
    }
  };

  const startOver = async password => {
    const { accessToken } = await connect(backend.serverUrl).call(
      'post',
      '/auth/login',
      {
        body: { email: user.email, password },
        reply: signedInReply,
      },
    );
    await ask('post', '/vault/start-over', {
      keyPublic: await makeKey(),
      replaces: held.keyPublic,
      freshToken: accessToken,
    });
  };

  syncEngine.onRun(() =>
    inTurn(() => !isChecked && held.codes[held.keyPublic] && check()),
  );
  syncEngine.onRestore(() => inTurn(check));
  onErase(() => inTurn(() => device.secrets.remove(secretName)));

  return {
    ...store,
    /** If this fails, the next sync tries again and says so. */
    loadKeys: () => inTurn(loadKeys).catch(() => {}),
    /** This user's keys, once they have loaded. */
    keys: () => inTurn(sealer.currentKeys),
    /** Asks the server whether another device has set or replaced the key. */
    refresh: () => inTurn(check),
    /** Makes the account's key, unless another device gets there first. */
    setUp: () => inTurn(setUp),
    confirmNoted: () => inTurn(() => keep({ noted: held.keyPublic })),
    /** Takes the account's recovery code, or one from before it started over. */
    unlock,
    startOver: password => inTurn(startOver, password),
  };
};
