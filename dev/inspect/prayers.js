import fs from 'node:fs';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { LIMITS } from '../../src/constants/limits.js';
import { suggestDestinations } from '../../src/rules/prayerImport/destinations.js';
import { readPrayers } from '../../src/rules/prayerImport/readPrayers.js';
import { refuseLargeFile } from '../../src/rules/refuseLargeFile.js';

/** The items that the preview would tick for someone with no cards. */
export const inspectPrayers = bytes => {
  refuseLargeFile(bytes.length, LIMITS.importBytes);
  return {
    items: suggestDestinations(readPrayers(legacyHookDecode(bytes)).items, [])
      .filter(item => item.isKept)
      .map(({ title, notes, list }) => ({ title, notes, list })),
  };
};

export const addCommand = (program, asJson) =>
  program
    .command('prayers <file>')
    .description('the items of a prayer list or export')
    .action(asJson(file => inspectPrayers(fs.readFileSync(file))));
