/** A stand-in for the devotional's pack, with readings for 7 January that take seconds. */
export const SHORT_DEVOTIONAL = {
  id: 'morning-evening',
  kind: 'devotional',
  title: 'Morning and Evening',
  language: 'en',
  bundled: true,
  readParts: () =>
    ['morning', 'evening'].map(part => [
      `01-07-${part}`,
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
};
