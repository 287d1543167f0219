import { WORD_END, matchAt, sticky } from '../../matchAt.js';

// What a plan writes beside its readings, in English, Spanish and Swedish.

const oneOf = words => String.raw`(?:${words.join('|')})${WORD_END}\.?`;

const MONTH = oneOf([
  'jan(?:uar[yi])?|feb(?:ruar[yi]|rero)?|mar(?:ch|zo|s)?|a[pb]r(?:il)?|ma[yj]|mayo',
  'jun(?:e|io?)?|jul(?:y|io?)?|aug(?:usti?)?|sep(?:t|tember|tiembre)?',
  'o[ck]t(?:ober|ubre)?|nov(?:ember|iembre)?|dec(?:ember)?',
  'ene(?:ro)?|ago(?:sto)?|dic(?:iembre)?',
]);
const WEEKDAY = oneOf([
  '(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?',
  'lun(?:es)?|martes|mi[eé](?:rcoles)?|jue(?:ves)?|vie(?:rnes)?|s[aá]b(?:ado)?|dom(?:ingo)?',
  '(?:m[åa]n|tis|ons|tors?|fre|l[öo]r|s[öo]n)(?:dag)?',
]);
const WEEKDAY_INITIAL = oneOf(['mo?|t[uh]?|w|fr?|s[au]']);
const DAY = oneOf(['days?|d[ií]as?|dag']);
const NUMBER_WORD = oneOf([
  'one|two|three|five|ten|eleven|twelve|(?:four|six|seven|nine)(?:teen)?|eight(?:een)?|(?:thir|fif)teen|twenty|thirty|forty',
  'uno|dos|tres|cuatro|cinco|seis|siete|ocho|nueve|diez',
  'ett|två|tre|fyra|fem|sex|sju|åtta|nio|tio',
]);
const WEEK = oneOf(['week|wk|semana|vecka|v|month|mes|månad']);
const REST = oneOf([
  'rest(?: day)?|day (?:of rest|off)|off|free(?: day)?|catch[ -]?up(?: day)?|reflect(?:ion)?|review|no reading',
  '(?:d[ií]a de )?descanso|(?:d[ií]a )?libre|repaso|reflexi[oó]n',
  'vila|vilodag|ledig|reflektion|läs ikapp',
]);
const PART = oneOf([
  'read(?:ings?)?|morning|evening|[ap]m|[ona]t|gt|(?:old|new) testament|family|secret',
  'leer?|lectura|mañana|tarde|noche|läs(?:ning)?|morgon|kväll',
]);
const NTH = String.raw`\d{1,2}(?:st|nd|rd|th|:[ae])?(?!\d)`;
const YEAR = String.raw`(?:(?:,? | de )\d{4}|[-/]\d{2,4})?`;

const LABELS = [
  ['rest', sticky`${REST}`],
  ['day', sticky`${DAY} ?#?(\d+)(?:-\d+(?=[:.]|$))?(?: (?:of|de|av) \d+)?`],
  ['day', sticky`${DAY} ${NUMBER_WORD}(?:-${NUMBER_WORD})?`],
  ['week', sticky`${WEEK} ?\d+`],
  ['date', sticky`${NTH}(?:[-/]|\.? (?:of |de )?)?(${MONTH})${YEAR}`],
  ['date', sticky`(${MONTH})[ -]?${NTH}${YEAR}`],
  ['date', sticky`\d+(?:[-/.]\d+)+(?:[t ]\d+:[\d:.]+z?)?`],
  ['weekday', sticky`${WEEKDAY}|^${WEEKDAY_INITIAL}(?=[:\s])`],
  ['week', sticky`${MONTH}(?: \d{4})?`],
  ['part', sticky`${PART}`],
];

/**
 * The label at `position`, as `{kind, value, end}`. Its kind is day, date, weekday,
 * week (any longer period), rest or part (of a day). `value` is a day's number or
 * a date's month.
 */
export const readLabel = (text, position) => {
  for (const [kind, pattern] of LABELS) {
    const match = matchAt(pattern, text, position);
    if (match) {
      return { kind, value: match[1], end: match.end };
    }
  }
  return null;
};

export const namesADay = label =>
  ['day', 'date', 'weekday'].includes(label?.kind);
