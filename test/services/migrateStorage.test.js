import { storage as createDisk } from '../../dev/device/storage.js';
import { openJsonStorage } from '../../src/services/jsonStorage.js';
import { migrateStorage } from '../../src/services/records/migrateStorage.js';

test('steps run in order, resume after a kill, and an older app refuses their result', async () => {
  const storage = await openJsonStorage(createDisk(), 'account');
  const steps = [
    jest.fn(),
    jest.fn().mockRejectedValueOnce(new Error('Killed')),
  ];

  await expect(migrateStorage(storage, steps)).rejects.toThrow('Killed');
  await migrateStorage(storage, steps);
  await migrateStorage(storage, steps);
  expect(steps.map(step => step.mock.calls.length)).toEqual([1, 2]);
  await expect(migrateStorage(storage, steps.slice(0, 1))).rejects.toThrow(
    'newerData',
  );
});
