import { getWeekStartByLocale } from 'weekstart';
import { bookSearchReply } from '../rules/api/books.js';
import { goalsAfterChange } from '../rules/books/periods.js';
import {
  finishDayOf,
  listScheduled,
  measureSchedule,
  monthsOfReading,
  sessionsOf,
} from '../rules/books/progress.js';
import { laterOf } from '../rules/spans.js';
import { readPrefs } from '../services/records/readPrefs.js';

/** Books and their reading sessions. An action that can be undone resolves its undo. */
export const createBooksStore = ({
  records,
  clock,
  habits,
  backend,
  device,
}) => {
  const listSessions = books =>
    records.list('bookSessions', monthsOfReading(books, clock.today()));
  const sessionsFor = async book =>
    sessionsOf(book, await listSessions([book]));

  /** Puts the book on the shelf, or takes it off, as its sessions now say. */
  const reshelve = async id => {
    const book = await records.get('books', id);
    if (book) {
      const sessions = await sessionsFor(book);
      await records.update('books', id, present => ({
        finishedOn: finishDayOf(present, sessions),
      }));
    }
  };

  const saveBook = async (fields, opened) => {
    const today = clock.today();
    if (!opened) {
      return records.save('books', { addedOn: today, ...fields });
    }
    const earlierGoals = goalsAfterChange(
      opened,
      { ...opened, ...fields },
      today,
    );
    const book = await records.save(
      'books',
      { ...fields, earlierGoals },
      opened,
    );
    await reshelve(book.id);
    return book;
  };

  /** Logs the habit once every book has had today's share, and resolves the undo. */
  const feedHabit = async () => {
    const today = clock.today();
    const books = listScheduled(await records.list('books'), today);
    const weekStart =
      (await readPrefs(records, 'calendarPrefs')).weekStart ??
      getWeekStartByLocale(device.getLocale());
    const schedule = measureSchedule(books, await listSessions(books), {
      today,
      weekStart,
    });
    const isLogged = habits
      .getState()
      .recentLogs.some(log => log.habitKind === 'book' && log.date === today);
    if (isLogged || schedule.some(({ leftToday }) => leftToday > 0)) {
      return null;
    }
    await habits.complete('book', today);
    return () => habits.tick('book', today, false);
  };

  // Follows up a change to a book's reading on `date`, which `revert` takes back.
  const followUp = async (bookId, revert, date) => {
    await reshelve(bookId);
    const untick = date >= clock.today() ? await feedHabit() : null;
    return async () => {
      await revert();
      await reshelve(bookId);
      await untick?.();
    };
  };

  const log = async (book, { amount, date = clock.today() }) => {
    const { id } = await records.save('bookSessions', {
      bookId: book.id,
      amount,
      date: laterOf(date, book.addedOn),
      loggedAt: clock.stamp(),
    });
    return followUp(book.id, () => records.remove('bookSessions', id), date);
  };

  const editSession = async (session, fields) => {
    const { date } = await records.save('bookSessions', fields, session);
    return followUp(
      session.bookId,
      () => records.save('bookSessions', session),
      date,
    );
  };

  const removeSession = async ({ id, bookId }) =>
    followUp(bookId, await records.remove('bookSessions', id));

  const setFinished = async (
    { id, finishedOn, isMarkedFinished },
    isFinished,
  ) => {
    const date = isFinished ? clock.today() : null;
    await records.update('books', id, () => ({
      finishedOn: date,
      isMarkedFinished: isFinished,
    }));
    return followUp(
      id,
      () =>
        records.update('books', id, () => ({ finishedOn, isMarkedFinished })),
      date,
    );
  };

  const removeBook = async book => {
    const sessions = await sessionsFor(book);
    const restoreBook = await records.remove('books', book.id);
    const restoreSessions = await records.removeMany(
      'bookSessions',
      sessions.map(({ id }) => id),
    );
    return () => restoreSessions().then(restoreBook);
  };

  const search = text =>
    backend.call('get', '/books/search', {
      params: { q: text },
      reply: bookSearchReply,
    });

  return {
    saveBook,
    removeBook,
    setFinished,
    reshelve,
    log,
    editSession,
    removeSession,
    search,
  };
};
