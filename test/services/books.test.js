import { setUpWorld, syncAll } from '../support/world.js';

const world = setUpWorld();
const HOLINESS = {
  title: 'Holiness',
  total: 100,
  rhythm: 'weekly',
  targetPerPeriod: 30,
};

// It is Thursday, so the week has three days left.
const start = async () => {
  const phone = await world.addPhone();
  const { books, habits, records } = phone.account;
  await habits.choose([{ kind: 'book' }]);
  const book = await books.saveBook(HOLINESS);
  return {
    phone,
    books,
    records,
    book,
    stored: () => records.get('books', book.id),
    isHabitDone: () => habits.getState().pending.length === 0,
  };
};

test('the habit is logged once every book has had its share, and Undo takes that back', async () => {
  const { books, book, isHabitDone } = await start();
  const other = await books.saveBook({
    ...HOLINESS,
    rhythm: 'daily',
    targetPerPeriod: 5,
  });
  await books.log(other, { amount: 5 });
  await books.log(book, { amount: 9 });
  expect(isHabitDone()).toBe(false);
  const undo = await books.log(book, { amount: 1 });
  expect(isHabitDone()).toBe(true);
  await (
    await books.log(book, { amount: 1 })
  )();
  expect(isHabitDone()).toBe(true);
  await undo();
  expect(isHabitDone()).toBe(false);
});

test('the shelf follows edits, deletes and their undoing', async () => {
  const { books, records, book, stored } = await start();
  const finishedOn = async () => (await stored()).finishedOn;
  await books.log(book, { amount: 100 });
  const [session] = await records.list('bookSessions');
  for (const shorten of [
    () => books.editSession(session, { amount: 10 }),
    () => books.removeSession(session),
  ]) {
    const undo = await shorten();
    expect(await finishedOn()).toBeNull();
    await undo();
    expect(await finishedOn()).toBe('2027-01-07');
  }
  await books.saveBook({ total: 120 }, await stored());
  expect(await finishedOn()).toBeNull();

  const restore = await books.removeBook(book);
  expect(await records.list('bookSessions')).toEqual([]);
  await restore();
  expect(await records.list('bookSessions')).toEqual([session]);
  expect(await stored()).toMatchObject({ total: 120 });
});

test('two phones’ reading adds up, and a changed goal is remembered once', async () => {
  const { phone, books, book, stored } = await start();
  const second = await world.addPhone();
  await syncAll(phone, second);
  phone.device.setTime('2027-02-01T09:00');
  await books.saveBook({ rhythm: 'daily' }, book);
  await books.saveBook({ rhythm: 'monthly' }, await stored());
  await books.log(book, { amount: 60 });
  await second.account.books.log(book, { amount: 40 });
  await syncAll(phone, second);
  await books.reshelve(book.id);
  expect(await stored()).toMatchObject({
    finishedOn: '2027-02-01',
    earlierGoals: [
      { rhythm: 'weekly', targetPerPeriod: 30, until: '2027-02-01' },
    ],
  });
});
