import { nextHabit } from '../../src/rules/habits/nextHabit.js';
import { setUpWorld } from '../support/world.js';

const world = setUpWorld();

test.each([
  [['evening', 'plan'], [], 7, 'plan'],
  [['evening', 'plan'], [], 21, 'evening'],
  [['plan', 'evening'], ['plan'], 7, 'evening'],
  [['plan', 'book'], ['book', 'plan'], 7, 'book'],
])(
  'of %j, with %j put off, at %i o’clock comes %s',
  (pending, putOff, hour, next) => {
    expect(nextHabit(pending, putOff, hour)).toBe(next);
  },
);

test('the walk goes on only from a finished habit, while another is left', async () => {
  const { habits, walk } = (await world.addPhone()).account;
  await habits.choose([{ kind: 'plan' }, { kind: 'book' }]);
  const visit = async (kind, { finishes }) => {
    walk.open(kind);
    if (finishes) {
      await habits.complete(kind);
    }
    walk.comeBack();
    return walk.getState();
  };

  expect(await visit('plan', { finishes: false })).toMatchObject({
    goesOn: false,
    putOff: ['plan'],
  });
  expect(await visit('book', { finishes: true })).toMatchObject({
    goesOn: true,
    putOff: ['plan'],
  });
  expect(await visit('plan', { finishes: true })).toMatchObject({
    goesOn: false,
    putOff: [],
  });
});
