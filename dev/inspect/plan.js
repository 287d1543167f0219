import fs from 'node:fs';
import { Option } from 'commander';
import { LANGUAGES } from '../../src/constants/languages.js';
import { decodeImport } from '../../src/rules/decodeImport.js';
import { importPlan } from '../../src/rules/plans/import/importPlan.js';

export const addCommand = (program, asJson) =>
  program
    .command('plan <file>')
    .description('the days and unmatched lines of a reading plan')
    .addOption(
      new Option('--language <code>', 'the language of the book names')
        .choices(Object.keys(LANGUAGES))
        .default('en'),
    )
    .action(
      asJson((file, { language }) =>
        importPlan(decodeImport(fs.readFileSync(file)), language),
      ),
    );
