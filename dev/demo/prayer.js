import { shiftDay } from '../../src/rules/days.js';
import { setUpVault } from '../setUpVault.js';

const LISTS = {
  Family: [
    {
      title: 'Mom',
      body: 'Peace before Friday’s surgery',
      verseRefs: ['ISA.41.10'],
      weekdays: [0, 1, 2, 3, 4, 5, 6],
    },
    {
      title: 'My brother',
      body: 'A church home in his new city',
      verseRefs: ['HEB.10.24-HEB.10.25'],
    },
    { title: 'The children', body: 'Good friends, and a love for the Word' },
    { title: 'Grandad', body: 'Company through his first winter as a widower' },
  ],
  Church: [
    {
      kind: 'topic',
      title: 'Our elders',
      body: 'Wisdom for the year ahead',
      verseRefs: ['JAS.1.5'],
    },
    { kind: 'topic', title: 'Sunday’s sermon', weekdays: [6] },
    { kind: 'topic', title: 'Summer camp', status: 'archived' },
  ],
  World: [
    {
      kind: 'topic',
      title: 'Missions',
      body: 'Open doors for the gospel',
      verseRefs: ['COL.4.3'],
    },
    {
      kind: 'topic',
      title: 'The persecuted church',
      body: 'Courage, and release for those in prison',
    },
  ],
};

const ANSWERS = [
  ['Work for my sister', 'She starts at the library on Monday.', 4],
  ['A place to live', 'We signed for the flat near the school.', 38],
  ['Our neighbour', 'He came to the carol service and asked for a Bible.', 21],
];

export const prayer = async account => {
  await setUpVault(account);
  const daysAgo = count => shiftDay(account.clock.today(), -count);

  for (const [name, cards] of Object.entries(LISTS)) {
    const { id: listId } = await account.prayer.saveList({ name });
    await account.records.saveMany(
      'prayerCards',
      cards.map((card, index) => ({
        ...card,
        listId,
        prayedAt: new Date(`${daysAgo(index + 1)}T20:30`).toISOString(),
        prayedCount: 40 - index * 6,
      })),
    );
  }
  for (const [title, note, age] of ANSWERS) {
    const card = await account.prayer.saveCard({ kind: 'topic', title });
    await account.prayer.markAnswered(card, { date: daysAgo(age), note });
  }
};
