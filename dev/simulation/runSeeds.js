import { createSealer, deriveKeys } from '../../src/services/vault/sealer.js';
import { sodium } from '../device/sodium.js';
import { addQuickAccount } from '../quickAccount.js';
import { simulate } from './simulate.js';

const unlockedSealer = async user => {
  const sealer = createSealer({ user, device: sodium() });
  const cipher = await sealer.loadCipher();
  const keys = deriveKeys(cipher, cipher.randomKey());
  sealer.setKeys([keys], keys.keyPublic);
  return sealer;
};

/** Runs seeds in turn. Resolves the `failures`, and how often each of the `faults` struck. */
export const runSeeds = async (backend, { first, seeds }) => {
  const faults = {};
  const failures = [];
  const count = fault => (faults[fault] = (faults[fault] ?? 0) + 1);

  for (let seed = first; seed < first + seeds; seed += 1) {
    const { user, signIn, remove } = await addQuickAccount(backend.server);
    const sealer = await unlockedSealer(user);
    await simulate(seed, { backend, signIn, sealer, count }).catch(error =>
      failures.push({ seed, message: error.message }),
    );
    await remove();
    backend.requests = [];
  }
  return { faults, failures };
};
