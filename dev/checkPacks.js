// Checks every built pack: its counts against the source list, and its text for markup.
import { openShelves } from '../content/openShelves.js';
import { countPack } from './packChecks/countPack.js';
import { EXPECTED_COUNTS } from './packChecks/expectedCounts.js';

const MARKUP = /[\\*_|<>{}ǁ¶⸀-⸅\ufffd]|&(?!c;)#?\w+;|^#|\bundefined\.\d/m;

const readParts = async pack => {
  const parts = new Map();
  for (const key of pack.keys) {
    // Search indexes and audio are raw bytes, which do not read as JSON.
    await pack.read(key).then(
      part => parts.set(key, part),
      () => {},
    );
  }
  return parts;
};

const findMarkup = value => {
  if (typeof value !== 'string') {
    return Object.values(value ?? {}).flatMap(findMarkup);
  }
  const at = value.search(MARKUP);
  return at < 0 ? [] : [value.slice(Math.max(at - 20, 0), at + 20)];
};

const findFaults = ({ id, kind }, parts) => {
  const counts = { strays: 0, ...countPack(kind, parts) };
  return [
    ...Object.entries({ strays: 0, ...EXPECTED_COUNTS[id] })
      .filter(([name, expected]) => counts[name] !== expected)
      .map(([name, expected]) => `${counts[name]} ${name}, not ${expected}`),
    ...[...parts].flatMap(([key, part]) =>
      findMarkup(part).map(text => `markup in ${key}: ${JSON.stringify(text)}`),
    ),
  ];
};

const shelves = await openShelves();
for (const shelf of shelves) {
  for (const entry of shelf.list()) {
    const faults = findFaults(
      entry,
      await readParts(await shelf.open(entry.id)),
    );
    const agreed = Object.entries(EXPECTED_COUNTS[entry.id] ?? {}).map(
      ([name, count]) => `${count} ${name}`,
    );
    if (faults.length > 0) {
      process.exitCode = 1;
      console.log(
        `FAIL ${entry.id} (${faults.length}): ${faults.slice(0, 8).join('; ')}`,
      );
    } else {
      console.log(`ok   ${entry.id}: ${[...agreed, 'no markup'].join(', ')}`);
    }
  }
}

const unbuilt = Object.keys(EXPECTED_COUNTS).filter(
  id => !shelves.some(shelf => shelf.find(id)),
);
if (unbuilt.length > 0) {
  console.log(`Not built, so not checked: ${unbuilt.join(', ')}`);
}
