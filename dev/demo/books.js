import { shiftDay } from '../../src/rules/days.js';

// Each was read every `every` days, from `from` days ago until `until` days ago.
const BOOKS = [
  {
    book: {
      title: 'Knowing God',
      author: 'J. I. Packer',
      total: 320,
      rhythm: 'weekly',
      targetPerPeriod: 40,
    },
    reading: { from: 29, until: 1, every: 2, amount: 14 },
  },
  {
    book: {
      title: 'The Pilgrim’s Progress',
      author: 'John Bunyan',
      unit: 'minutes',
      total: 660,
      rhythm: 'daily',
      targetPerPeriod: 15,
    },
    reading: { from: 9, until: 1, every: 1, amount: 20 },
  },
  {
    book: {
      title: 'The Bruised Reed',
      author: 'Richard Sibbes',
      unit: 'chapters',
      total: 16,
      rhythm: 'weekly',
      targetPerPeriod: 2,
    },
    reading: { from: 53, until: 4, every: 7, amount: 2 },
  },
];

export const books = async account => {
  const daysAgo = age => shiftDay(account.clock.today(), -age);
  for (const { book, reading } of BOOKS) {
    const { from, until, every, amount } = reading;
    const saved = await account.books.saveBook({
      ...book,
      addedOn: daysAgo(from),
    });
    for (let age = from; age >= until; age -= every) {
      await account.books.log(saved, { amount, date: daysAgo(age) });
    }
  }
};
