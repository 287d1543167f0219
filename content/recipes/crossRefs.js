import { strFromU8, unzipSync } from 'fflate';
import { CROSS_REFS } from '../../src/rules/packs/studyPacks.js';
import { fromOsis } from '../bible/osis.js';
import { verseParts } from '../study/verseParts.js';

const readParts = async readSource => {
  const [zip] = (await readSource('crossrefs-openbible')).values();
  const table = strFromU8(unzipSync(zip)['cross_references.txt']);
  return verseParts(
    [...table.matchAll(/^(\S+)\t(\S+)\t(-?\d+)/gm)]
      .sort((a, b) => b[3] - a[3])
      .map(([, from, to]) => [fromOsis(from), fromOsis(to)]),
  );
};

export const recipes = [
  {
    id: CROSS_REFS,
    kind: 'crossrefs',
    title: 'OpenBible Cross-References',
    sources: ['crossrefs-openbible'],
    readParts,
  },
];
