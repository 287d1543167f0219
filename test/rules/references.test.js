import { createTranslator } from '../../src/localization/translator.js';
import { describeRef } from '../../src/rules/bible/describeRef.js';
import {
  CHAPTERS,
  chaptersIn,
  refContains,
  refExists,
  versesIn,
} from '../../src/rules/bible/references.js';

test('the canon has 1,189 chapters', () => {
  expect(CHAPTERS).toHaveLength(1189);
});

test.each([
  ['JHN.3.16', true],
  ['GEN.49-EXO.2', true],
  ['JUD.1.20', true],
  ['GEN.51', false],
  ['JHN.3.37', false],
  ['GEN.2-GEN.1', false],
  ['GEN.1-GEN.2.3', false],
  ['John 3', false],
  ['GEN.0', false],
])('%s exists: %s', (ref, exists) => {
  expect(refExists(ref)).toBe(exists);
});

test('a range expands across chapters and books', () => {
  expect(chaptersIn('GEN.49-EXO.1')).toEqual(['GEN.49', 'GEN.50', 'EXO.1']);
  expect(versesIn('GEN.1.31-GEN.2.2')).toEqual([
    'GEN.1.31',
    'GEN.2.1',
    'GEN.2.2',
  ]);
  expect(refContains('GEN.1-GEN.2', 'GEN.2.25')).toBe(true);
  expect(refContains('GEN.1.1-GEN.1.9', 'GEN.1.10')).toBe(false);
});

test.each([
  ['en', 'JHN.3.16-JHN.3.18', 'John 3:16–18'],
  ['en', 'PSA.23', 'Psalm 23'],
  ['en', 'PSA.23-PSA.25', 'Psalms 23–25'],
  ['en', 'JUD.1.20', 'Jude 20'],
  ['en', 'GEN.49-EXO.2', 'Genesis 49–Exodus 2'],
  ['es', 'NUM.8.1-NUM.9.14', 'Números 8:1–9:14'],
  ['sv', 'JUD.1', 'Judasbrevet'],
])('in %s, %s reads "%s"', (language, ref, words) => {
  const { t } = createTranslator({ device: { getLocale: () => language } });
  expect(describeRef(ref, t)).toBe(words);
});
