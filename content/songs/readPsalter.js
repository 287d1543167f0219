import { parse } from 'yaml';

const PART_STANZAS = 6;
const SHORTEST_PART = 3;

// Psalm 119 has a Hebrew letter's name, alone, before each of its parts.
const isLetter = stanza => !stanza.includes('\n');

/** Cuts a long psalm, between sentences, into parts that a family can sing. */
const intoParts = stanzas => {
  const hasLetters = stanzas.some(isLetter);
  const parts = [[]];
  stanzas.forEach((stanza, index) => {
    const part = parts.at(-1);
    const isFull =
      part.length >= PART_STANZAS &&
      /[.?!]\W*$/.test(part.at(-1)) &&
      stanzas.length - index >= SHORTEST_PART;
    if (isLetter(stanza)) {
      parts.push([]);
    } else if (isFull && !hasLetters) {
      parts.push([stanza]);
    } else {
      part.push(stanza);
    }
  });
  return parts.filter(part => part.length > 0);
};

export const readPsalter = yaml =>
  parse(yaml).psalms.flatMap(psalm =>
    intoParts(psalm.text.trim().split(/\n\s*\n/)).map(
      (stanzas, index, parts) => ({
        ref: `${psalm.number}${psalm.is_second_version ? 'b' : 'a'}${index + 1}`,
        title: [
          `Psalm ${psalm.number}`,
          psalm.is_second_version && 'second version',
          parts.length > 1 && `part ${index + 1}`,
        ]
          .filter(Boolean)
          .join(', '),
        credit: 'Scottish Psalter, 1650',
        metre: psalm.metre,
        tunes: psalm.suggested_tunes ?? [],
        stanzas,
        chorus: null,
      }),
    ),
  );
