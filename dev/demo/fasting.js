import { fromDay, shiftDay } from '../../src/rules/days.js';
import { proposeFast } from '../../src/rules/fasting/plans.js';
import { setUpVault } from '../setUpVault.js';

const FINISHED = [
  [
    'daylight',
    9,
    'Wisdom about the move',
    'The worry had gone by the afternoon.',
  ],
  ['meal', 23, 'For our elders', 'A quiet hour in Psalm 27.'],
];

export const fasting = async account => {
  const { clock } = account;
  await setUpVault(account);
  const begun = (kind, daysAgo) =>
    proposeFast(
      kind,
      fromDay(shiftDay(clock.today(), -daysAgo)),
      clock.timeZone(),
    );

  for (const [kind, daysAgo, purpose, reflection] of FINISHED) {
    const fast = begun(kind, daysAgo);
    await account.fasting.save({
      ...fast,
      endedAt: fast.endsAt,
      purpose,
      reflection,
    });
  }
  await account.fasting.save({
    ...begun('media', 2),
    givingUp: 'Social media and the news',
    purpose: 'To give the evenings back to prayer',
  });
};
