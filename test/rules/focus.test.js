import { blockRules } from '../../src/rules/collections/focus.js';
import { checkRule, mayLoosen } from '../../src/rules/focus/blockRule.js';
import { addDomains, describeDomain } from '../../src/rules/focus/domains.js';
import { nextCheckAfter, phaseAt } from '../../src/rules/focus/timetable.js';
import { cases } from '../native/logic/timetable/suite.js';
import { setTimeZone } from '../support/timeZone.js';

test.each(cases)('$name: $expected', ({ input, expected }) => {
  const { timetable, zone, now } = input;
  setTimeZone(zone);
  const next = nextCheckAfter(timetable, now);
  expect(phaseAt(timetable, now)).toBe(expected);
  expect(next).toBeGreaterThan(now);
  expect(phaseAt(timetable, next - 1)).toBe(expected);
});

describe('typed websites', () => {
  test.each([
    'example.com',
    '  EXAMPLE.COM\n',
    'https://www.Example.com/watch?v=1,2#top',
    'HTTP://m.example.com:8080/',
    'https:// www . example . com / news',
    'exam ple.com',
    '\u00a0example.com.',
    '*.example.com',
    'ｅｘａｍｐｌｅ．ｃｏｍ',
  ])('%j is example.com', typed => {
    expect(addDomains([], typed)).toEqual(['example.com']);
  });

  test('several can be pasted at once, and none is listed twice', () => {
    expect(addDomains(['a.com'], 'A.com, news.b.org\nwww.se')).toEqual([
      'a.com',
      'news.b.org',
      'www.se',
    ]);
  });

  test('a name with accents is kept as the network spells it', () => {
    const [domain] = addDomains([], 'Räksmörgås.se');
    expect(domain).toBe('xn--rksmrgs-5wao1o.se');
    expect(describeDomain(domain)).toBe('räksmörgås.se');
  });

  test.each([
    ['example', 'noEnding'],
    ['not a site', 'noEnding'],
    ['a.com example', 'noEnding'],
    ['https://', 'notASite'],
    ['!!!', 'notASite'],
    ['me@example.com', 'notASite'],
    ['a..com', 'notASite'],
    ['.com', 'notASite'],
    ['-a.com', 'notASite'],
    ['3.14', 'notASite'],
    [`${'a'.repeat(64)}.com`, 'notASite'],
  ])('%j is refused: %s', (typed, reason) => {
    expect(() => addDomains([], typed)).toThrow(`focus.errors.${reason}`);
  });

  test('the fifty-first is refused', () => {
    const fifty = Array.from({ length: 50 }, (_, index) => `s${index}.com`);
    expect(addDomains(fifty, 's0.com')).toEqual(fifty);
    expect(() => addDomains(fifty, 'more.com')).toThrow('focus.errors.tooMany');
  });
});

const rule = { ...blockRules.defaults, targets: ['app:a'], domains: ['a.com'] };
const between = (start, end, days = [1]) => ({
  schedule: { days, start, end },
});

test.each([
  ['nothingChosen', { targets: [], domains: [] }],
  ['tooMany', { targets: Array.from({ length: 51 }, (_, at) => `app:${at}`) }],
  ['noDays', between('06:00', '07:00', [])],
  ['shortWindow', between('06:00', '06:00')],
  ['shortWindow', between('23:55', '00:05')],
])('a rule that cannot be enforced is refused: %s', (reason, fields) => {
  expect(() => checkRule({ ...rule, ...fields })).toThrow(reason);
});

test.each([
  [{ targets: [] }, true],
  [{ domains: ['b.com'] }, true],
  [{ breakMinutes: 6 }, true],
  [between('06:00', '07:00'), true],
  [{ targets: ['app:a', 'app:b'], breakMinutes: 1 }, false],
])('the change %j may loosen blocking: %s', (fields, expected) => {
  expect(mayLoosen(rule, { ...rule, ...fields })).toBe(expected);
});
