import {
  CREEDS_PACK,
  searchableText,
} from '../../src/rules/creeds/readCreeds.js';
import { unitRef } from '../../src/rules/creeds/unitRefs.js';
import { buildIndex } from '../../src/rules/search/buildIndex.js';
import { DOCUMENTS } from '../creeds/documents.js';

const SOURCES = [...new Set(DOCUMENTS.map(({ source }) => source))];

const readDocument = ({ about, file, readUnits }, files) => {
  const [, bytes] = files.find(([path]) => path.endsWith(`/${file}`));
  const units = readUnits(String(bytes)).map(({ number, ...unit }) => ({
    ref: unitRef(about.id, about.noun, number),
    ...unit,
  }));
  return { ...about, unitCount: units.length, units };
};

const toSearchable = unit => ({ key: unit.ref, text: searchableText(unit) });

const readParts = async readSource => {
  const sources = await Promise.all(SOURCES.map(id => readSource(id)));
  const files = sources.flatMap(source => [...source]);
  const creeds = DOCUMENTS.map(document => readDocument(document, files));
  return [
    ['contents', creeds.map(({ units, ...about }) => about)],
    ...creeds.map(creed => [`creed/${creed.id}`, creed]),
    ...buildIndex(
      creeds.flatMap(({ units }) => units.map(toSearchable)),
      'en',
    ),
  ];
};

export const recipes = [
  {
    id: CREEDS_PACK,
    kind: 'creeds',
    title: 'Creeds, catechisms and confessions',
    language: 'en',
    bundled: true,
    sources: SOURCES,
    readParts,
  },
];
