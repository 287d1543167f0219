import {
  ARCHAIC_FORMS,
  BEFORE_THE_NOUN_ART,
  BE_AFTER,
  COMMANDS,
  NEVER_NOUNS,
  NOUNS_AFTER_MINE,
  PROHIBITIONS,
  SET_PHRASES,
  THOU_VERBS,
} from './archaicForms.js';

const anyOf = list => [...list].join('|');
const phrase = pattern => new RegExp(`\\b(?:${pattern})\\b`, 'gi');

// Where a word's neighbours decide its modern form. These run before the table.
const PHRASES = [
  [/['’]tis\b/gi, () => 'it is'],
  ...Object.entries(SET_PHRASES).map(([old, modern]) => [
    phrase(old),
    () => modern,
  ]),
  [phrase(`except(?= (?:${anyOf(BE_AFTER.keys())}|a man)\\b)`), () => 'unless'],
  [
    phrase(
      `(if|whether|(?:al)?though|unless) (${anyOf(BE_AFTER.keys())}) be(?! never so| a few)`,
    ),
    (word, subject) =>
      `${word} ${subject} ${BE_AFTER.get(subject.toLowerCase())}`,
  ],
  [
    phrase('(am|are|is) come'),
    verb => `${verb === 'is' ? 'has' : 'have'} come`,
  ],
  [phrase('(are|is) hid'), verb => `${verb} hidden`],
  [phrase('an(?= (?:hart|heroic|high|holy|horrible|hundred)\\b)'), () => 'a'],
  [phrase('(is not|made) meet'), before => `${before} fit`],
  [phrase('wherewith(?= shall)'), () => 'with what'],
  [phrase('whence(?= so many)'), () => 'why'],
  [phrase('to-(day|morrow|night)'), time => `to${time}`],
  [phrase('(?<!and )wherefore(?= then should| should| thou)'), () => 'why'],
  [phrase('(?<!and )wherefore'), () => 'therefore'],
  [
    phrase('(know|want) ye( not)?'),
    (verb, not = '') => `do you${not} ${verb.toLowerCase()}`,
  ],
  [
    phrase('(what|why) (say|stand) ye'),
    (asking, verb) => `${asking} do you ${verb}`,
  ],
  // The source has "has" for "hast", and "doest" for "dost", once each.
  [phrase('thou has'), () => 'you have'],
  [phrase('doest thou(?= feed)'), () => 'do you'],
  [phrase('dost not thou'), () => 'do you not'],
  [
    phrase('(be|come) not thou|(fear) thou not'),
    (first, second) => `do not ${(first ?? second).toLowerCase()}`,
  ],
  [
    phrase(`(?<!thou )(${anyOf(THOU_VERBS.keys())}) thou( not)?`),
    (verb, not = '') => `do you${not} ${THOU_VERBS.get(verb.toLowerCase())}`,
  ],
  // In "I know thou art", the pronoun is the subject of the next verb.
  [
    phrase(
      `(${anyOf(COMMANDS)}) (?:thou|ye)(?! (?:art|wilt|shalt|\\w+[adeno]st)\\b)`,
    ),
    verb => verb,
  ],
  // Only at the start of a clause, where no subject stands before the verb.
  [
    phrase(
      `(?<=^|[^\\w\\s] ?|\\b(?:O|and|therefore) )(${anyOf(PROHIBITIONS)}) not`,
    ),
    verb => `do not ${verb.toLowerCase()}`,
  ],
  [phrase('(get|turn) thee'), verb => verb],
  [phrase('bethink thee'), () => 'think'],
  [
    phrase(`thine(?! “?\\w)|thine(?= (?:${anyOf(NEVER_NOUNS)})\\b| only,)`),
    () => 'yours',
  ],
  [phrase(`mine(?= (?:${anyOf(NOUNS_AFTER_MINE)})\\b)`), () => 'my'],
];

const WORD = phrase(`(?:${anyOf(BEFORE_THE_NOUN_ART)}) art|[a-z]+`);

const inCaseOf = (original, modern) => {
  if (original === original.toUpperCase()) {
    return modern.toUpperCase();
  }
  return /^\W?[A-Z]/.test(original)
    ? modern[0].toUpperCase() + modern.slice(1)
    : modern;
};

/** Spurgeon's prose with today's pronouns, verbs and small words. No sentence is rewritten. */
export const updateWording = prose =>
  PHRASES.reduce(
    (text, [pattern, reword]) =>
      text.replace(pattern, (original, ...groups) =>
        inCaseOf(original, reword(...groups)),
      ),
    prose,
  ).replace(WORD, word => {
    const modern = ARCHAIC_FORMS.get(word.toLowerCase());
    return modern ? inCaseOf(word, modern) : word;
  });
