import { monthOf } from '../days.js';
import { searchBy } from '../searchBy.js';

export const CARD_KINDS = ['person', 'topic'];

export const searchCards = searchBy(
  card => `${card.title} ${card.body} ${card.answerNote}`,
);

export const sortBy = (records, field, language) => {
  const { compare } = new Intl.Collator(language);
  return [...records].sort((a, b) => compare(a[field], b[field]));
};

/** `shelf` is all, archived or a list's id. A search of all also finds what was put away. */
const isOnShelf = (card, { shelf, query }) => {
  if (shelf === 'archived') {
    return card.status === 'archived';
  }
  if (shelf === 'all') {
    return card.status === 'active' || query.trim() !== '';
  }
  return card.status === 'active' && card.listId === shelf;
};

/** The cards that pass the filter, as list rows under People and Topics. */
export const toCardRows = (cards, filter) => {
  const found = searchCards(
    cards.filter(card => isOnShelf(card, filter)),
    filter.query,
  );
  return CARD_KINDS.flatMap(kind => {
    const rows = found
      .filter(card => card.kind === kind)
      .map(card => ({ type: 'card', id: card.id, card }));
    return rows.length > 0 ? [{ type: 'kind', id: kind }, ...rows] : [];
  });
};

const answerOrder = card => `${card.answeredOn} ${card.answeredAt}`;

/** The answered cards, newest first, as list rows under their months. */
export const toAnswerRows = cards =>
  cards
    .filter(card => card.status === 'answered' && card.answeredOn)
    .sort((a, b) => (answerOrder(a) < answerOrder(b) ? 1 : -1))
    .flatMap((card, index, all) => {
      const month = monthOf(card.answeredOn);
      const row = { type: 'answer', id: card.id, card };
      return all[index - 1]?.answeredOn.startsWith(month)
        ? [row]
        : [{ type: 'month', id: month }, row];
    });
