import fs from 'node:fs';
import { decodeImport } from '../../src/rules/decodeImport.js';
import { suggestDestinations } from '../../src/rules/prayerImport/destinations.js';
import { readPrayers } from '../../src/rules/prayerImport/readPrayers.js';

/** The items that the preview would tick for someone with no cards. */
export const inspectPrayers = bytes => {
  return {
    items: suggestDestinations(readPrayers(decodeImport(bytes)).items, [])
      .filter(item => item.isKept)
      .map(({ title, notes, list }) => ({ title, notes, list })),
  };
};

export const addCommand = (program, asJson) =>
  program
    .command('prayers <file>')
    .description('the items of a prayer list or export')
    .action(asJson(file => inspectPrayers(fs.readFileSync(file))));
