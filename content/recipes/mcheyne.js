import { findRefs } from '../../src/rules/bible/findRefs.js';
import { textsOf } from '../sources/textsOf.js';

const toRef = reading => {
  const refs = findRefs(reading);
  if (refs.length !== 1) {
    throw new Error(`"${reading}" is not one passage`);
  }
  return refs[0];
};

export const recipes = [
  {
    id: 'mcheyne',
    kind: 'plan',
    title: 'M’Cheyne’s Daily Bible Readings',
    language: 'en',
    bundled: true,
    sources: ['plans-mcheyne'],
    readParts: async readSource => {
      const [json] = textsOf(await readSource('plans-mcheyne'));
      return [['days', JSON.parse(json).data2.map(day => day.map(toRef))]];
    },
  },
];
