import fc from 'fast-check';
import {
  findSupport,
  keepListening,
} from '../../src/rules/memory/listening.js';
import { gradeSpeech } from '../../src/rules/memory/speaking.js';
import {
  enterWord,
  gradeTyping,
  readField,
  revealWord,
  startTyping,
} from '../../src/rules/memory/typing.js';
import { splitWords } from '../../src/rules/memory/words.js';

const PRAY = 'Pray without ceasing';
const PSALM = 'The LORD is my shepherd; I shall not want.';

// A report is the field's whole text, or a step such as revealWord.
const type = (mode, text, ...reports) =>
  gradeTyping(
    reports.reduce(
      (attempt, report) =>
        typeof report === 'string'
          ? readField(attempt, report)
          : report(attempt),
      startTyping(splitWords(text), mode),
    ),
  ).accuracy;

test.each([
  ['The earth is the LORD’s', 5],
  ['whatever is admirable—if anything', 5],
  ['whatever is admirable — if anything', 5],
  ['¶ seventy-seven', 1],
  ['144,000, sealed', 2],
])('“%s” has %i words', (text, count) => {
  expect(splitWords(text)).toHaveLength(count);
});

// prettier-ignore
test.each([
  ['an apostrophe', 'The earth is the LORD’s', ['t e i t l'], 100],
  ['leading marks', '“Blessed ¶ For ¿Pues', ['bfp'], 100],
  ['a dash', 'whatever is admirable—if anything', ['wiaia'], 100],
  ['an accent', 'A él conviene crecer', ['aecc'], 100],
  ['a dead key', 'A él', ['a', 'a´', 'aé'], 100],
  ['adjacent keys', 'grace äger ñu', ['föl'], 100],
  ['Greek', 'Ἐν ἀρχῇ ἦν ὁ λόγος', ['εαηολ'], 100],
  ['transliterated Greek', 'Ἐν ἀρχῇ ἦν ὁ θεός', ['eaeht'], 100],
  ['transliterated Hebrew', 'בְּרֵאשִׁית בָּרָא אֱלֹהִים', ['bbe'], 100],
  ['a report sent twice', 'For God so', ['f', 'fg', 'fg', 'fgs'], 100],
  ['a right letter deleted and retyped', PRAY, ['pw', 'p', 'pwc'], 100],
  ['autocorrect', PSALM, ['tlims', 'Times ', 'Times isnw'], 100],
  ['a shortening autocorrect', 'to him each evening came', ['thee', 'The ', 'The c'], 100],
  ['a hint', PRAY, [revealWord, 'wc'], 67],
  ['a hint, then its letter', PRAY, [revealWord, 'pwc'], 67],
  ['a delete after a hint', PRAY, ['p', revealWord, '', 'c'], 67],
  ['a wrong letter, then the next word', PRAY, ['zwc'], 67],
  ['a wrong letter, then the right one', PRAY, ['zpwc'], 67],
  ['a wrong letter deleted and retyped', PRAY, ['z', '', 'pwc'], 67],
  ['a retyped letter that starts two words', 'shall see God', ['pssg'], 67],
  ['a word left out', PSALM, ['tlisisnw'], 89],
  ['the last word but one left out', PRAY, ['pc'], 67],
  ['a word left out, then typed after all', PSALM, ['tlismsisnw'], 89],
  ['a wrong letter that starts the next word', PSALM, ['tlissisnw'], 89],
  ['two words left out, apart', PSALM, ['tlisisw'], 78],
  ['words never reached', PRAY, ['p'], 33],
])('first letters with %s', (_, text, reports, accuracy) => {
  expect(type('firstLetter', text, ...reports)).toBe(accuracy);
});

// prettier-ignore
test.each([
  ['a straight apostrophe', 'the LORD’s earth', ["the lord's earth"], 100],
  ['no punctuation', 'LORD’s, 144,000—seventy-seven', ['lords 144000seventyseven'], 100],
  ['a space for a hyphen', 'seventy-seven times', ['seventy seven times'], 100],
  ['adjacent keys', 'grace be', ['frsce ve'], 100],
  ['a ligature', 'unto Cæsar', ['unto caesar'], 100],
  ['a lost space', PRAY, ['praywithout ceasing'], 100],
  ['transliterated Greek', 'ἀρχῇ ἦν ὁ θεός', ['arche en ho theos'], 100],
  ['transliterated Hebrew', 'בְּרֵאשִׁית בָּרָא הַשָּׁמַיִם', ['bereshit bara hashamayim'], 100],
  ['a wrong autocorrect', 'he hath said', ['he hath', 'he path ', 'he path said'], 100],
  ['a wrong letter deleted', PRAY, ['prm', 'pr', 'pray without ceasing'], 67],
  ['a wrong word', PRAY, ['pray never ceasing'], 67],
  ['a wrong word, then the right one', PRAY, ['pray never without ceasing'], 67],
  ['a wrong last word', PRAY, ['pray without end', enterWord], 67],
  ['a word left out', PSALM, ['the lord is shepherd i shall not want'], 89],
  ['an ending too many', 'the sun shall rise', ['these sun shall rise'], 75],
  ['a short word', 'these are they', ['the are they'], 67],
])('every letter with %s', (_, text, reports, accuracy) => {
  expect(type('full', text, ...reports)).toBe(accuracy);
});

test('one first letter left out, wrong, or wrong and retyped costs at most one word', () => {
  const letter = fc.constantFrom(...'astwm');
  fc.assert(
    fc.property(
      fc.array(letter, { minLength: 10, maxLength: 10 }),
      fc.nat(9),
      letter,
      (letters, at, wrong) => {
        for (const typed of ['', wrong, wrong + letters[at]]) {
          const keys = letters.with(at, typed).join('');
          expect(
            type('firstLetter', letters.join(' '), keys),
          ).toBeGreaterThanOrEqual(90);
        }
      },
    ),
    { seed: 5, numRuns: 500 },
  );
});

test('however a right answer is split into reports and deleted back, it scores 100', () => {
  const answers = { firstLetter: 'tlimsisnw', full: PSALM };
  fc.assert(
    fc.property(
      fc.constantFrom('firstLetter', 'full'),
      fc.array(fc.nat(PSALM.length)),
      (mode, cuts) => {
        const reports = cuts.map(cut => answers[mode].slice(0, cut));
        expect(type(mode, PSALM, ...reports, answers[mode])).toBe(100);
      },
    ),
    { seed: 5 },
  );
});

// prettier-ignore
test.each([
  ['the LORD’s', 'the lords', 100],
  [PSALM, 'the lord is shepherd I shall not want', 89],
  [PSALM, 'um the the lord is my shepherd I shall not want', 100],
  ['O my Son, hear', 'oh my sun here', 100],
  ['seventy-seven times', '77 times', 100],
  ['144,000 sealed', 'a hundred and forty-four thousand sealed', 100],
  ['an hundred forty and four thousand', '144,000', 100],
  ['for ever and ever', 'forever and ever', 100],
  ['mighty and strong', 'mighty strong', 67],
  ['on the third day', 'on the 3rd day', 100],
  ['the twenty-first day', 'the 21st day', 100],
  ['los doce', 'los 12', 100, 'es'],
  ['de tolv följde mig', 'dom 12 följde mej', 100, 'sv'],
  [PRAY, '', 0],
].map(([text, heard, accuracy, language = 'en']) => [text, heard, accuracy, language]))(
  '“%s” heard as “%s” scores %i',
  (text, heard, accuracy, language) => {
    expect(gradeSpeech(splitWords(text), heard, language).accuracy).toBe(accuracy);
  },
);

describe('listening', () => {
  const startListening = () => {
    const stretches = [];
    const onError = jest.fn();
    const session = keepListening(
      handlers => {
        stretches.push(handlers);
        return { stop: handlers.onEnd, cancel: () => {} };
      },
      { onText: () => {}, onError },
    );
    return { stretches, session, onError };
  };

  test('carries on through pauses and joins the parts', async () => {
    const { stretches, session } = startListening();
    stretches[0].onText('The LORD is my shepherd');
    stretches[0].onText('');
    stretches[0].onEnd();
    stretches[1].onEnd();
    stretches[2].onText('I shall');
    stretches[2].onText('I shall not want');

    expect(await session.stop()).toBe(
      'The LORD is my shepherd I shall not want',
    );
    expect(stretches).toHaveLength(3);
  });

  test('ends at a failure and says why', () => {
    const { stretches, onError } = startListening();
    stretches[0].onEnd('denied');

    expect(stretches).toHaveLength(1);
    expect(onError.mock.calls[0][0].key).toBe('memory.speech.denied');
  });

  test('falls back on the commonest accent, and has none for Greek', async () => {
    const getSupport = async locale =>
      locale === 'en-US' ? 'ready' : 'unavailable';

    expect(await findSupport(getSupport, 'en', 'en-SE')).toEqual({
      locale: 'en-US',
      status: 'ready',
    });
    expect(await findSupport(getSupport, 'grc', 'en-US')).toEqual({
      status: 'unavailable',
    });
  });
});
