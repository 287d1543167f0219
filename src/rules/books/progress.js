import { daysBetween, shiftDay } from '../days.js';
import { sumBy } from '../lists.js';
import { earlierOf, isWithin, laterOf, monthsIn } from '../spans.js';
import { listPeriods } from './periods.js';

const PERIOD_DAYS = { daily: 1, weekly: 7, biweekly: 14, monthly: 30 };
// The reader's own pace counts once it has a week behind it.
const PACE_DAYS = { least: 7, most: 28 };

export const sumOf = sessions => sumBy(sessions, ({ amount }) => amount);

const readWithin = (sessions, span) =>
  sumOf(sessions.filter(({ date }) => isWithin(date, span)));

/** One book's sessions, oldest first. */
export const sessionsOf = (book, sessions) =>
  sessions
    .filter(({ bookId }) => bookId === book.id)
    .sort((a, b) => (a.date + a.loggedAt < b.date + b.loggedAt ? -1 : 1));

/** The months that can hold these books' sessions. After a journey west, tomorrow can. */
export const monthsOfReading = (books, today) =>
  monthsIn({
    first: books.map(({ addedOn }) => addedOn).reduce(earlierOf, today),
    last: shiftDay(today, 1),
  });

/** The day on which the book's own `sessions` reached its end, or it was marked finished. */
export const finishDayOf = (book, sessions) => {
  let position = book.headStart;
  const last = sessions.find(
    ({ amount }) => (position += amount) >= book.total,
  );
  return last?.date ?? (book.isMarkedFinished ? book.finishedOn : null);
};

// The last pages of a book meet their period's target, however few they are.
const judgePeriods = (book, periods, sessions) => {
  let remaining = book.total - book.headStart;
  let next = 0;
  return periods.map(period => {
    const target = Math.min(period.target, remaining);
    let amount = 0;
    for (; sessions[next]?.date <= period.last; next += 1) {
      amount += sessions[next].amount;
    }
    remaining -= amount;
    return { ...period, target, amount, isMet: amount >= target };
  });
};

/** `rhythm` is that of every period in the run, or else "mixed". */
const countStreak = periods => {
  const current = periods.at(-1);
  let run = [];
  for (const period of periods) {
    if (period.isMet) {
      run.push(period.rhythm);
    } else if (!period.isShort && period !== current) {
      run = [];
    }
  }
  const [rhythm = current.rhythm, other] = new Set(run);
  return { count: run.length, rhythm: other ? 'mixed' : rhythm };
};

const projectFinish = (book, sessions, remaining, today) => {
  const days = Math.min(daysBetween(book.addedOn, today) + 1, PACE_DAYS.most);
  const lately = readWithin(sessions, {
    first: shiftDay(today, 1 - days),
    last: today,
  });
  const isByPace = days >= PACE_DAYS.least && lately > 0;
  const daysNeeded = isByPace
    ? (remaining * days) / lately
    : (remaining * PERIOD_DAYS[book.rhythm]) / book.targetPerPeriod;
  const hasReadToday = sessions.at(-1)?.date >= today;
  return {
    day: shiftDay(today, Math.ceil(daysNeeded) - (hasReadToday ? 0 : 1)),
    isByPace,
  };
};

// What the period lacked this morning is shared evenly among its remaining days.
const shareLeft = (period, sessions, today) => {
  const read = readWithin(sessions, { first: today, last: today });
  const lacking = period.target - period.amount + read;
  return Math.max(
    0,
    Math.ceil(lacking / (daysBetween(today, period.last) + 1)) - read,
  );
};

/**
 * How a book stands: its `sessions`, `position`, `finishedOn`, latest `period` and
 * `streak`, and while it is being read, `leftToday` and the `projected` finish.
 */
export const measureBook = (book, allSessions, calendar) => {
  const today = laterOf(calendar.today, book.addedOn);
  const sessions = sessionsOf(book, allSessions);
  const position = Math.min(book.headStart + sumOf(sessions), book.total);
  const finishedOn = finishDayOf(book, sessions);
  const lastDay = laterOf(finishedOn ?? today, book.addedOn);
  const periods = judgePeriods(
    book,
    listPeriods(book, lastDay, calendar.weekStart),
    sessions,
  );
  const period = periods.at(-1);
  return {
    book,
    sessions,
    position,
    finishedOn,
    period,
    streak: countStreak(periods),
    leftToday: finishedOn ? 0 : shareLeft(period, sessions, today),
    projected: finishedOn
      ? null
      : projectFinish(book, sessions, book.total - position, today),
  };
};

/** A book stays on the schedule through the day on which it is finished. */
export const listScheduled = (books, today) =>
  books.filter(({ finishedOn }) => !finishedOn || finishedOn >= today);

export const isDue = ({ period, finishedOn }) => !period.isMet && !finishedOn;

/** Measures the books, and puts first the one whose period ends soonest. */
export const measureSchedule = (books, sessions, calendar) =>
  books
    .map(book => measureBook(book, sessions, calendar))
    .sort(
      (a, b) =>
        daysBetween(b.period.last, a.period.last) ||
        a.book.title.localeCompare(b.book.title),
    );
