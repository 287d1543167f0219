import { runSeeds } from '../../dev/simulation/runSeeds.js';
import { setUpWorld } from '../support/world.js';

const world = setUpWorld();

test('three devices converge through every kind of fault, and lose no saved text', async () => {
  const { faults, failures } = await runSeeds(world.backend, {
    first: 1,
    seeds: 8,
  });
  expect(failures).toEqual([]);
  expect(Object.keys(faults)).toEqual(
    expect.arrayContaining([
      'lost requests',
      'lost replies',
      'duplicates',
      'kills',
      'restores',
    ]),
  );
});
