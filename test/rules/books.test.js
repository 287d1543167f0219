import fc from 'fast-check';
import { RHYTHMS } from '../../src/constants/books.js';
import {
  bookForm,
  searchForm,
  sessionForm,
} from '../../src/rules/books/forms.js';
import {
  goalsAfterChange,
  listPeriods,
} from '../../src/rules/books/periods.js';
import { measureBook } from '../../src/rules/books/progress.js';
import { books } from '../../src/rules/collections/books.js';
import { listDays, shiftDay } from '../../src/rules/days.js';
import { validateWith } from '../../src/rules/fields.js';
import { isWithin } from '../../src/rules/spans.js';
import { setTimeZone } from '../support/timeZone.js';

const bookOf = (rhythm, addedOn, fields) => ({
  ...books.defaults,
  id: 'b',
  total: 9000,
  targetPerPeriod: 50,
  rhythm,
  addedOn,
  ...fields,
});
const measure = (book, today, read, weekStart = 1) =>
  measureBook(
    book,
    Object.entries(read).map(([date, amount]) => ({
      id: date,
      bookId: 'b',
      date,
      amount,
      loggedAt: '',
    })),
    { today, weekStart },
  );
const each = (days, amount = 50) =>
  Object.fromEntries(days.map(day => [day, amount]));
const change = (book, day, rhythm, targetPerPeriod) => {
  const goal = { rhythm, targetPerPeriod };
  return { ...book, ...goal, earlierGoals: goalsAfterChange(book, goal, day) };
};

describe('periods and streaks', () => {
  test('an unmet period breaks the streak only once it is over', () => {
    const book = bookOf('monthly', '2027-12-31');
    const read = each(['2027-12-31', '2028-01-01', '2028-02-29']);
    expect(measure(book, '2028-03-31', read).streak.count).toBe(3);
    expect(measure(book, '2028-04-01', read).streak.count).toBe(0);
  });

  test('weeks and fortnights run on through a 53-week year', () => {
    const thursdays = listDays('2026-01-01', '2027-01-07').filter(
      (_, index) => index % 7 === 0,
    );
    const on = rhythm =>
      measure(bookOf(rhythm, '2026-01-01'), '2027-01-07', each(thursdays));
    expect(on('weekly').streak).toEqual({ count: 54, rhythm: 'weekly' });
    expect(on('biweekly')).toMatchObject({
      streak: { count: 27 },
      period: { first: '2026-12-28', last: '2027-01-10', amount: 100 },
    });
  });

  test('the first day of the week decides where a Sunday counts', () => {
    const isMet = weekStart =>
      measure(
        bookOf('weekly', '2027-01-03'),
        '2027-01-04',
        { '2027-01-03': 50 },
        weekStart,
      ).period.isMet;
    expect([isMet(0), isMet(1)]).toEqual([true, false]);
  });

  test.each([
    ['America/New_York', '2027-03-14'],
    ['America/New_York', '2027-11-07'],
    ['America/Santiago', '2027-09-05'],
  ])('the clock change in %s on %s loses no day', (zone, day) => {
    setTimeZone(zone);
    const days = listDays(shiftDay(day, -13), shiftDay(day, 15));
    const counts = ['daily', 'weekly', 'biweekly'].map(
      rhythm =>
        measure(bookOf(rhythm, days[0]), days.at(-1), each(days)).streak.count,
    );
    expect(counts).toEqual([29, 5, 3]);
  });

  test('past periods keep the goal that they had', () => {
    const weekly = bookOf('weekly', '2027-01-04');
    const read = { ...each(['2027-01-04', '2027-01-11']), '2027-01-18': 20 };
    expect(
      measure(change(weekly, '2027-01-21', 'weekly', 90), '2027-01-21', read),
    ).toMatchObject({
      streak: { count: 2 },
      period: { first: '2027-01-18', amount: 20, target: 90 },
    });

    const daily = change(weekly, '2027-01-21', 'daily', 5);
    const more = { ...read, '2027-01-21': 5 };
    expect(measure(daily, '2027-01-22', more).streak).toEqual({
      count: 3,
      rhythm: 'mixed',
    });
    expect(measure(daily, '2027-01-23', more).streak.count).toBe(0);
  });

  test('after any changes of goal, each day is in exactly one period', () => {
    const rhythm = fc.constantFrom(...RHYTHMS);
    const changes = fc.array(
      fc.tuple(fc.nat(40), rhythm, fc.integer({ min: 1, max: 3 })),
      { maxLength: 5 },
    );
    fc.assert(
      fc.property(
        rhythm,
        fc.nat(400),
        fc.nat(6),
        changes,
        fc.nat(20),
        (first, offset, weekStart, steps, rest) => {
          let day = shiftDay('2026-06-01', offset);
          let book = bookOf(first, day);
          for (const [wait, ...goal] of steps) {
            day = shiftDay(day, wait);
            book = change(book, day, ...goal);
          }
          const today = shiftDay(day, rest);
          const periods = listPeriods(book, today, weekStart);
          const current = periods.at(-1);
          expect(
            periods.flatMap(period => listDays(period.first, period.last)),
          ).toEqual(listDays(periods[0].first, current.last));
          expect(isWithin(book.addedOn, periods[0]) || periods[0].isShort).toBe(
            true,
          );
          expect(isWithin(today, current)).toBe(true);
          expect(current).toMatchObject({
            rhythm: book.rhythm,
            target: book.targetPerPeriod,
          });
        },
      ),
      { seed: 11, numRuns: 300 },
    );
  });

  test('the last pages meet the target, and finish the book', () => {
    expect(
      measure(bookOf('weekly', '2027-01-04', { total: 60 }), '2027-03-01', {
        '2027-01-04': 50,
        '2027-01-12': 10,
      }),
    ).toMatchObject({
      finishedOn: '2027-01-12',
      streak: { count: 2 },
    });
  });

  test('the finish is projected from the target, and after a week from the pace', () => {
    const book = bookOf('daily', '2027-01-01', { total: 200 });
    expect(measure(book, '2027-01-01', {}).projected).toEqual({
      day: '2027-01-04',
      isByPace: false,
    });
    expect(
      measure(
        book,
        '2027-01-10',
        each(listDays('2027-01-01', '2027-01-10'), 10),
      ).projected,
    ).toEqual({ day: '2027-01-20', isByPace: true });
  });
});

describe('what is typed', () => {
  const outcome = (schema, values) =>
    schema.safeParse(values).data ??
    Object.values(validateWith(schema)(values))[0];

  test.each([
    ['978-1-23456-789-7', { query: { isbn: '9781234567897' } }],
    ['ISBN-13: 978 1 23456 789 7', { query: { isbn: '9781234567897' } }],
    ['1–234–56789–x', { query: { isbn: '123456789X' } }],
    ['1689', { query: { title: '1689' } }],
    ['9781234567890', 'books.errors.isbnCheck'],
    ['1234567891', 'books.errors.isbnCheck'],
    ['978123456789', 'books.errors.isbnShape'],
  ])('a search for %s', (query, expected) => {
    expect(outcome(searchForm, { query })).toEqual(expected);
  });

  const date = '2027-01-07';
  test.each([
    ['amount', ' 12 ', { amount: 12, date }],
    ['place', '1,200', { amount: 1150, date }],
    ['amount', '-5', 'books.errors.amount'],
    ['amount', '2.5', 'books.errors.amount'],
    ['amount', '', 'books.errors.amount'],
    ['place', '50', 'books.errors.notFurther'],
    ['place', '9001', 'books.errors.pastEnd'],
  ])('logging the %s "%s" from page 50', (mode, number, expected) => {
    const reading = measure(bookOf('weekly', date, { headStart: 20 }), date, {
      [date]: 30,
    });
    expect(outcome(sessionForm(reading), { mode, number, date })).toEqual(
      expected,
    );
  });

  test('each fault of a book is shown at its field', () => {
    const typed = {
      ...books.defaults,
      title: 'A',
      isbn: '',
      total: '90',
      headStart: '90',
      targetPerPeriod: '5',
    };
    const faultsOf = validateWith(bookForm);
    expect(faultsOf(typed)).toEqual({ headStart: 'books.errors.headStart' });
    expect(faultsOf({ ...typed, isbn: '12', total: '20001' })).toEqual({
      isbn: 'books.errors.isbnShape',
      total: 'books.errors.tooLarge',
    });
  });
});
