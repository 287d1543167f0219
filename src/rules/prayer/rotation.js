import { fromDay } from '../days.js';

const compare = (a, b) => (a < b ? -1 : Number(a > b));

// Ties go by count and then by id, so that every device picks the same cards.
const byLongestWait = (a, b) =>
  compare(a.prayedAt ?? '', b.prayedAt ?? '') ||
  a.prayedCount - b.prayedCount ||
  compare(a.id, b.id);

/** The active cards, starting with the one that has gone longest without prayer. */
export const longestWaiting = cards =>
  cards.filter(card => card.status === 'active').sort(byLongestWait);

/**
 * The cards still to pray on a day: those set for its weekday, then the longest
 * waiting of the rest, up to `cardsPerDay`. A missed day builds no backlog.
 */
export const cardsLeftOn = (cards, day, cardsPerDay) => {
  const start = fromDay(day);
  const [weekday, since] = [start.getDay(), start.toISOString()];
  const active = longestWaiting(cards);
  const isLeft = card => !card.prayedAt || card.prayedAt < since;
  const rotating = active.filter(card => card.weekdays.length === 0);
  const waiting = rotating.filter(isLeft);
  const room = Math.max(cardsPerDay - (rotating.length - waiting.length), 0);
  return [
    ...active.filter(card => card.weekdays.includes(weekday) && isLeft(card)),
    ...waiting.slice(0, room),
  ];
};

/** What guided prayer offers: the day's cards or, once those are prayed, the next ones. */
export const nextSession = (cards, day, cardsPerDay) => {
  const left = cardsLeftOn(cards, day, cardsPerDay);
  return left.length > 0 ? left : longestWaiting(cards).slice(0, cardsPerDay);
};

/** How many days it takes for every card in the rotation to come up. */
export const daysPerRound = (cards, cardsPerDay) => {
  const rotating = cards.filter(
    card => card.status === 'active' && card.weekdays.length === 0,
  );
  return Math.max(Math.ceil(rotating.length / cardsPerDay), 1);
};

export const rhythmOf = weekdays =>
  ({ 0: 'inTurn', 7: 'daily' })[weekdays.length] ?? 'weekdays';
