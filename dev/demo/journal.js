import { subYears } from 'date-fns/subYears';
import { fromDay, shiftDay, toDay } from '../../src/rules/days.js';
import { promptOn } from '../../src/rules/journal/prompts/index.js';
import { drawLandscape } from '../drawLandscape.js';
import { setUpVault } from '../setUpVault.js';

// Days ago, words and pictures.
const RECENT = [
  [
    1,
    'We walked up the ridge before breakfast and watched the sun come over the valley. Nobody said a word, and nobody needed to.',
    ['dawn', 'noon'],
  ],
  [2, 'Soup left on the doorstep, still warm, with no note.'],
  [
    4,
    'My sister got the job at the library. We have prayed for this since the summer.',
  ],
  [
    5,
    'A long drive home with Dad, and the sky like this the whole way.',
    ['dusk'],
  ],
  [9, 'Eight hours of sleep.'],
  [16, 'The children sang the last verse twice because they liked it so much.'],
  [
    38,
    'Keys to the new flat. We ate on the floor and gave thanks for every room.',
  ],
];
const LAST_YEAR =
  'Ruth asked me to read the Psalms with her. I had been too shy to ask anyone.';

export const journal = async account => {
  await setUpVault(account);
  const today = account.clock.today();
  const write = async (date, body, pictures = []) =>
    account.records.save('journalEntries', {
      date,
      body,
      prompt: promptOn(date, 'en'),
      photoKeys: await Promise.all(
        pictures.map(time => account.media.add(drawLandscape(time))),
      ),
      writtenAt: new Date(`${date}T21:00`).toISOString(),
    });

  for (const [age, ...entry] of RECENT) {
    await write(shiftDay(today, -age), ...entry);
  }
  await write(toDay(subYears(fromDay(today), 1)), LAST_YEAR);
};
