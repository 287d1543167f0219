import { OLD_TESTAMENT } from '../../src/constants/canon.js';

// The published table leaves out verses that are divided or joined.
const OUR_SHIFTS = [
  ['NUM.26.1', 'NUM.25.19'],
  ['NUM.26.1', 'NUM.26.1'],
  ['1SA.20.42', '1SA.20.42'],
  ['1KI.22.43', '1KI.22.43'],
  ['1CH.12.4', '1CH.12.4'],
  ['PSA.13.6', 'PSA.13.6'],
  ['PSA.51.0', 'PSA.51.1'],
  ['PSA.52.0', 'PSA.52.1'],
  ['PSA.54.0', 'PSA.54.1'],
  ['PSA.60.0', 'PSA.60.1'],
  ['ISA.63.19', 'ISA.63.19'],
  ['ISA.64.1', 'ISA.63.19'],
];

export const HEBREW_NUMBERING = 'versification-copenhagen';

/** Where Hebrew numbering differs from English. */
export const readHebrewShifts = async readSource => {
  const files = await readSource(HEBREW_NUMBERING);
  const { mappedVerses } = JSON.parse(
    files.get('versification-mappings/standard-mappings/eng.json'),
  );
  const published = Object.entries(mappedVerses)
    .filter(pair => pair.every(run => OLD_TESTAMENT.includes(run.slice(0, 3))))
    .map(pair => pair.map(run => run.replace(/[ :]/g, '.')));
  return [...OUR_SHIFTS, ...published];
};
