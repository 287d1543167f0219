import { listDays } from '../../src/rules/days.js';

/** A stand-in for the devotional's pack, with readings that take seconds. */
export const SHORT_DEVOTIONAL = {
  id: 'morning-evening',
  kind: 'devotional',
  title: 'Morning and Evening',
  language: 'en',
  bundled: true,
  readParts: () =>
    listDays('2028-01-01', '2028-12-31').flatMap(day =>
      ['morning', 'evening'].map(part => [
        `${day.slice(5)}-${part}`,
        {
          ref: '1TH.5.17',
          refs: ['1TH.5.17'],
          paragraphs: [
            {
              kind: 'prose',
              text: `Begin this ${part} with thanks. Ask, and then rest.`,
            },
          ],
        },
      ]),
    ),
};
