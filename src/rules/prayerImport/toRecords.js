import { v4 as uuid } from 'uuid';
import { CARD_KINDS } from '../prayer/cardRows.js';
import { guessKind, titleKey } from './destinations.js';
import { refuseLongNotes } from './limits.js';

// Under another title, the item's own title is part of what it says.
const withNotesOf = (card, { title, notes }) => {
  const text =
    titleKey(title) === titleKey(card.title)
      ? notes
      : [title, notes].filter(Boolean).join(': ');
  const known = new Set(card.body.split('\n').map(titleKey));
  const added = text.split('\n').filter(line => !known.has(titleKey(line)));
  const body = [card.body, ...added].join('\n').trim();
  refuseLongNotes(card.title, body);
  return { ...card, body };
};

/** The `cards` and new `lists` to save, for items that have their destinations. */
export const toRecords = (items, present) => {
  const listIds = new Map(
    present.lists.map(({ id, name }) => [titleKey(name), id]),
  );
  const byId = new Map(present.cards.map(card => [card.id, card]));
  // Of two cards with one title, the one still prayed for takes the notes.
  const twinIds = new Map(
    [
      ...present.cards,
      ...present.cards.filter(card => card.status === 'active'),
    ].map(({ id, title }) => [titleKey(title), id]),
  );
  const lists = [];
  const cards = new Map();

  const listIdOf = name => {
    if (!listIds.has(titleKey(name))) {
      lists.push({ id: uuid(), name });
      listIds.set(titleKey(name), lists.at(-1).id);
    }
    return listIds.get(titleKey(name));
  };

  const newCard = ({ title, notes, list, to, isArchived }) => ({
    id: uuid(),
    title,
    body: notes,
    kind: CARD_KINDS.includes(to) ? to : guessKind(title),
    listId: list && listIdOf(list),
    status: isArchived ? 'archived' : 'active',
  });

  for (const item of items) {
    const key = titleKey(item.title);
    const id = { twin: twinIds.get(key), card: item.card?.id }[item.to];
    const target = cards.get(id) ?? byId.get(id);
    const card = target ? withNotesOf(target, item) : newCard(item);
    cards.set(card.id, card);
    twinIds.set(key, twinIds.get(key) ?? card.id);
  }
  return { lists, cards: [...cards.values()] };
};
