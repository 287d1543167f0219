import { BOOKS } from '../../src/constants/canon.js';
import { createTranslator } from '../../src/localization/translator.js';
import { describeRef } from '../../src/rules/bible/describeRef.js';
import { findRefs } from '../../src/rules/bible/findRefs.js';

test.each([
  ['en', 'Jude 20', 'JUD.1.20'],
  ['en', 'Jude 1:20', 'JUD.1.20'],
  ['en', 'Jude', 'JUD.1'],
  ['en', 'Jude 1-4', 'JUD.1.1-JUD.1.4'],
  ['en', 'Judges 1', 'JDG.1'],
  ['en', 'Gen 2:5; 15', 'GEN.2.5 GEN.15'],
  ['en', 'Gen 2:5, 15', 'GEN.2.5 GEN.2.15'],
  ['en', 'please read jn 3.16 (KJV)', 'JHN.3.16'],
  ['en', 'First John 1 v 9', '1JN.1.9'],
  ['en', '1-John 2', '1JN.2'],
  ['en', 'II-Kings 5; 1-John 1:9', '2KI.5 1JN.1.9'],
  ['en', '1-Romans 8', 'ROM.8'],
  ['en', 'John 1-John 2', 'JHN.1-JHN.2'],
  ['es', 'Juan 1,1-Juan 2,3', 'JHN.1.1-JHN.2.3'],
  ['en', 'Rom 8:31ff', 'ROM.8.31-ROM.8.39'],
  ['en', 'EZK.1.1-EZK.2.3', 'EZK.1.1-EZK.2.3'],
  ['en', 'Ruth\n1 John 2', 'RUT.1-RUT.4 1JN.2'],
  ['en', 'Mark 23:1-12', ''],
  ['en', 'Acts 27-31', ''],
  ['es', 'Mt 1,3', 'MAT.1.3'],
  ['es', 'Mt 5, 1-12', 'MAT.5.1-MAT.5.12'],
  ['es', 'Mt 5,1-3.7', 'MAT.5.1-MAT.5.3 MAT.5.7'],
  ['es', 'Sal 42, 43', 'PSA.42 PSA.43'],
  ['es', '1ª de Juan 2', '1JN.2'],
  ['sv', 'Joh 3,16', 'JHN.3.16'],
  ['sv', 'Första Moseboken 1', 'GEN.1'],
])('in %s, %j is "%s"', (language, text, refs) => {
  expect(findRefs(text, language).join(' ')).toBe(refs);
});

test.each(['en', 'es', 'sv'])('every book is found by its %s name', code => {
  const { t } = createTranslator({ device: { getLocale: () => code } });
  const refs = BOOKS.map(book => `${book}.1.2`);
  expect(refs.flatMap(ref => findRefs(describeRef(ref, t), code))).toEqual(
    refs,
  );
});

test('a reference that only one translation has is read with its verse counts', () => {
  const typed = 'Ps 51:21; Ps 51:22; Joel 4; Ps 51:18-end';
  expect(findRefs(typed)).toEqual(['PSA.51.18-PSA.51.19']);
  expect(findRefs(typed, 'en', { 'PSA.51': 21, 'JOL.4': 21 })).toEqual([
    'PSA.51.21',
    'JOL.4',
    'PSA.51.18-PSA.51.21',
  ]);
});
