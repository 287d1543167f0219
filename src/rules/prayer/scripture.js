import { DAY_MS } from '../../constants/time.js';
import { foldText } from '../foldText.js';
import { sumBy } from '../lists.js';

// Passages to pray, by need. A need is met where a word of the card matches its
// pattern, which is written without accents in English, Spanish and Swedish.
const NEEDS = [
  [
    'grie[fv]|mourn|funeral|bereave|widow|duelo|luto|viud|sorg|begravning',
    'PSA.34.18 2CO.1.3-2CO.1.4 MAT.5.4 REV.21.4',
  ],
  [
    'heal|sick|ill\\b|illness|surger|cancer|hospital|pain\\b|recover|salud|enferm|sanidad|cirugia|operacion|sjuk|helande|halsa\\b|operation',
    'PSA.103.2-PSA.103.4 JER.17.14 PSA.41.3 ISA.41.10',
  ],
  [
    'anxi|worr|fear|afraid|stress|depress|lonel|ansie|miedo|preocupa|depresi|oro\\b|orolig|angest|ensam',
    'PHP.4.6-PHP.4.7 JHN.14.27 ISA.26.3 1PE.5.6-1PE.5.7',
  ],
  [
    'salvation|unbeliev|come to faith|prodigal|salvacion|conversion|fralsning',
    '2CO.4.6 EZK.36.26 1TI.2.3-1TI.2.4 2PE.3.9',
  ],
  [
    'persecut|prison|persegu|persecuc|carcel|forfolj|fangelse',
    'HEB.13.3 2TH.3.1-2TH.3.3 ACT.4.29',
  ],
  [
    'mission|evangel|gospel|unreached|mision',
    'COL.4.3-COL.4.4 MAT.9.37-MAT.9.38 PSA.67.1-PSA.67.3',
  ],
  [
    'church|pastor|elders|congrega|iglesia|kyrka|forsamling',
    'EPH.4.15-EPH.4.16 ROM.15.5-ROM.15.6 1TH.3.12',
  ],
  [
    'marri|wedding|husband|wife|matrimonio|boda|espos|aktenskap|brollop|hustru',
    'COL.3.12-COL.3.14 1CO.13.4-1CO.13.7 EPH.4.32',
  ],
  [
    'child|kids|baby|daughter|pregnan|hij[oa]|nin[oa]s|bebe|embaraz|barn|dotter|gravid',
    'NUM.6.24-NUM.6.26 ISA.40.11 PSA.139.13-PSA.139.14',
  ],
  [
    'government|nation|election|president|wars?\\b|gobierno|nacion|guerra|regering|krig',
    '1TI.2.1-1TI.2.2 AMO.5.24 PSA.46.9-PSA.46.10',
  ],
  [
    'job|work\\b|money|financ|rent\\b|debt|trabajo|empleo|dinero|arbet|pengar|ekonomi',
    'PHP.4.19 PSA.90.17 MAT.6.31-MAT.6.33',
  ],
  [
    'wisdom|decision|guidance|exams?\\b|sabiduria|examen|vishet|beslut|ledning',
    'JAS.1.5 PRO.3.5-PRO.3.6 PSA.25.4-PSA.25.5',
  ],
  [
    'forgiv|confess|tempt|repent|perdon|confes|tentaci|forlat|frestelse',
    'PSA.51.10 1JN.1.9 PSA.139.23-PSA.139.24',
  ],
  [
    'thank|praise|gracias|gratitud|alaban|tack\\b|tacksam|lovsang',
    'PSA.100.4-PSA.100.5 1CH.29.11 PSA.103.1-PSA.103.2',
  ],
].map(([words, refs]) => ({
  pattern: new RegExp(`\\b(${words})`),
  refs: refs.split(' '),
}));

const GENERAL = {
  person: [
    'EPH.3.16-EPH.3.19',
    'COL.1.9-COL.1.10',
    'PHP.1.9-PHP.1.11',
    'ROM.15.13',
    'NUM.6.24-NUM.6.26',
    '2TH.2.16-2TH.2.17',
    'PSA.121.7-PSA.121.8',
  ],
  topic: [
    'MAT.6.9-MAT.6.10',
    'EPH.3.20-EPH.3.21',
    'HEB.4.16',
    '1JN.5.14',
    'PSA.37.5',
    'PSA.143.8',
    'MAT.7.7-MAT.7.8',
  ],
};

const CALLS = [
  'PHP.4.6',
  'PSA.62.8',
  'COL.4.2',
  'PSA.145.18',
  'JER.33.3',
  'MAT.11.28',
  'PSA.5.3',
];

export const PRAYER_PASSAGES = [
  ...NEEDS.flatMap(need => need.refs),
  ...Object.values(GENERAL).flat(),
  ...CALLS,
];

const inTurn = (refs, day, offset = 0) =>
  refs[(Date.parse(day) / DAY_MS + offset) % refs.length];

/** The verse that invites to prayer on a day. */
export const callToPrayer = day => inTurn(CALLS, day);

/** A card's own verses, or else one that fits its words and changes daily. */
export const passagesFor = ({ title, body, kind, verseRefs }, day) => {
  if (verseRefs.length > 0) {
    return verseRefs;
  }
  const words = foldText(`${title} ${body}`);
  const refs =
    NEEDS.find(need => need.pattern.test(words))?.refs ?? GENERAL[kind];
  // Starting from the title keeps one session's cards from all getting one verse.
  const offset = sumBy([...title], letter => letter.codePointAt(0));
  return [inTurn(refs, day, offset)];
};
