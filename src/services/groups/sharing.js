import { v4 as uuid } from 'uuid';
import { LIMITS } from '../../constants/limits.js';
import { Refusal } from '../../rules/Refusal.js';
import { requestsFrom } from '../../rules/groups/requests.js';

const urlOf = ({ groupId, id }) => `/groups/${groupId}/requests/${id}`;

/** What members do with requests. `inbox()` gives them as last fetched. */
export const createSharing = ({ backend, user, clock, rings }, inbox) => {
  const seal = async ({ groupId, id }, content) => {
    const crypto = await rings.loadCrypto();
    const sealed = crypto.sealRequest(
      await rings.demand(groupId),
      { id, authorId: user.id },
      content,
    );
    if (sealed.ciphertext.length > LIMITS.sharedRequestBytes) {
      throw new Refusal('groups.errors.requestFull');
    }
    return sealed;
  };

  const revise = async (request, change) => {
    if (!request?.content) {
      throw new Refusal('groups.errors.requestGone');
    }
    const sealed = await seal(request, {
      ...request.content,
      ...change(request.content),
    });
    await backend.call('put', urlOf(request), {
      body: { ...sealed, revision: request.revision },
    });
  };

  const withdraw = request => backend.call('delete', urlOf(request));

  return {
    /** Sharing a card with the same group again replaces its words, and keeps its updates. */
    share: async (groupId, { id: cardId, title, body, kind, verseRefs }) => {
      const words = { title, body, kind, verseRefs };
      const earlier = requestsFrom(inbox(), cardId).find(
        request => request.groupId === groupId,
      );
      if (earlier) {
        return revise(earlier, () => words);
      }
      const id = uuid();
      const sealed = await seal({ groupId, id }, { ...words, updates: [] });
      await backend.call('post', `/groups/${groupId}/requests`, {
        body: { id, cardId, ...sealed },
      });
    },

    postUpdate: (id, { text, isAnswer = false, date = clock.today() }) =>
      revise(
        inbox().find(request => request.id === id),
        ({ updates }) => ({ updates: [...updates, { text, isAnswer, date }] }),
      ),

    withdraw,

    /** Withdraws a card's requests from every group. */
    withdrawCard: cardId =>
      Promise.all(requestsFrom(inbox(), cardId).map(withdraw)),

    markPrayed: request =>
      backend.call('post', `${urlOf(request)}/prayers`, { body: {} }),
  };
};
