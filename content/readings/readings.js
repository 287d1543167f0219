import fs from 'node:fs';

const readSeries = name => {
  const folder = new URL(`${name}/`, import.meta.url);
  return fs
    .readdirSync(folder)
    .sort()
    .flatMap(file =>
      JSON.parse(fs.readFileSync(new URL(file, folder), 'utf8')),
    );
};

/** Our own readings, each series in calendar order. */
export const readReadings = () =>
  Object.fromEntries(
    ['verses', 'vocabulary', 'attributes'].map(name => [
      name,
      readSeries(name),
    ]),
  );

export const dailyReadings = {
  id: 'readings',
  kind: 'readings',
  title: 'Streamside daily readings',
  language: 'en',
  licence: 'MIT',
  attribution:
    'The verse studies, the vocabulary and the readings on the attributes of God are model-written for Streamside, and are in English.',
  bundled: true,
  inputs: [new URL('.', import.meta.url)],
  readParts: () =>
    Object.entries(readReadings()).flatMap(([series, entries]) =>
      entries.map((entry, index) => [`${series}/${index}`, entry]),
    ),
};
