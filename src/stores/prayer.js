import { Refusal } from '../rules/Refusal.js';
import { fromDay } from '../rules/days.js';

const UNANSWERED = { answeredAt: null, answeredOn: null };

export const createPrayerStore = ({ records, clock, habits }) => {
  const change = (id, fields) =>
    records.update('prayerCards', id, () => fields);

  return {
    saveCard: (fields, opened) => records.save('prayerCards', fields, opened),
    removeCard: id => records.remove('prayerCards', id),
    archive: id => change(id, { ...UNANSWERED, status: 'archived' }),
    /** The answer's note is kept, and is offered when the card is next answered. */
    reopen: id => change(id, { ...UNANSWERED, status: 'active' }),

    markAnswered: async (opened, { date, note }) => {
      if (date > clock.today()) {
        throw new Refusal('prayer.errors.futureAnswer');
      }
      // The note merges with what another device wrote since `opened`.
      await records.save('prayerCards', { answerNote: note }, opened);
      return change(opened.id, {
        status: 'answered',
        answeredOn: date,
        answeredAt:
          date === clock.today() ? clock.stamp() : fromDay(date).toISOString(),
      });
    },

    /** Moves a card to the back of the rotation. Only a finished session logs the habit. */
    markPrayed: id =>
      records.update('prayerCards', id, ({ prayedCount }) => ({
        prayedAt: clock.stamp(),
        prayedCount: prayedCount + 1,
      })),
    finishSession: () => habits.complete('prayer'),

    setCardsPerDay: cardsPerDay => records.save('prayerPrefs', { cardsPerDay }),

    saveList: fields => records.save('prayerLists', fields),
    /** The list's cards stay, and return to it if this is undone. */
    removeList: id => records.remove('prayerLists', id),
  };
};
