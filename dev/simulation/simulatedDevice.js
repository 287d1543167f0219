import { connectTo, withSignIn } from '../../src/services/backend/backend.js';
import { openJsonStorage } from '../../src/services/jsonStorage.js';
import { openLedger } from '../../src/services/records/ledger.js';
import { createRecords } from '../../src/services/records/records.js';
import { openSyncEngine } from '../../src/services/sync/syncEngine.js';
import { storage as createDisk } from '../device/storage.js';

/** The app's records, sync and backend client, on a disk that outlives a kill. */
export const createSimulatedDevice = ({ signIn, sealer, send }) => {
  const hardware = createDisk();
  let tokens = null;
  let running = null;
  let fault = null;

  const kill = () => {
    running?.storage.close();
    running = null;
  };

  hardware.disk.beforeWrite = () => {
    if (fault && (fault.afterWrites -= 1) < 0) {
      const { kills, onStrike } = fault;
      fault = null;
      onStrike();
      if (kills) {
        kill();
      }
      throw new Error('The write failed');
    }
  };

  const start = async () => {
    const storage = await openJsonStorage(hardware, 'account');
    const ledger = await openLedger(storage);
    const whileAlive = act => async value => {
      if (running?.storage !== storage) {
        throw new Error('Killed');
      }
      return act(value);
    };
    const backend = withSignIn(
      connectTo('http://localhost', whileAlive(send)),
      {
        tokens: (tokens ??= await signIn()),
        onRefreshed: whileAlive(reply => (tokens = reply)),
        onEnded: whileAlive(() => {
          tokens = null;
          kill();
        }),
      },
    );
    const engine = await openSyncEngine({ storage, ledger, backend, sealer });
    return { storage, engine, records: createRecords(ledger) };
  };

  return {
    /** The running app, started again from the disk if it was killed. */
    open: async () => (running ??= await start()),
    kill,
    /** `{afterWrites, kills, onStrike}`. One that does not kill is a full disk. */
    setFault: next => (fault = next),
  };
};
