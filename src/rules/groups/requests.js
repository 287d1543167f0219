import * as z from 'zod';
import { LIMITS } from '../../constants/limits.js';
import { dayField, refField, typedTitle } from '../fields.js';

export const sharedText = z
  .string()
  .trim()
  .max(LIMITS.sharedCharacters, 'groups.errors.tooLong');

/** What is inside a request's ciphertext. It comes from other people, so it is checked. */
export const requestContent = z.looseObject({
  title: typedTitle,
  body: sharedText,
  kind: z.enum(['person', 'topic']),
  verseRefs: z.array(refField),
  updates: z.array(
    z.looseObject({ text: sharedText, date: dayField, isAnswer: z.boolean() }),
  ),
});

/** Every group's requests, with their group's and author's names, newest first. */
export const toInbox = (groups, userId) =>
  groups
    .flatMap(group => {
      const names = new Map(
        group.members.map(member => [member.userId, member.displayName]),
      );
      return group.requests.map(request => ({
        ...request,
        groupId: group.id,
        groupName: group.name,
        authorName: names.get(request.authorId),
        isMine: request.authorId === userId,
        prayedAt: request.prayers.find(prayer => prayer.userId === userId)
          ?.prayedAt,
        prayedBy: request.prayers
          .map(prayer => names.get(prayer.userId))
          .filter(Boolean),
      }));
    })
    .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt));

/** The requests that the user has shared from a card. */
export const requestsFrom = (inbox, cardId) =>
  inbox.filter(request => request.isMine && request.cardId === cardId);
