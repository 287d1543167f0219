import { Refusal } from '../../src/rules/Refusal.js';
import { refExists } from '../../src/rules/bible/references.js';
import { startPhone } from '../standInPhone.js';

export const addCommand = (program, asJson) =>
  program
    .command('passage <id> <ref>')
    .description('the verses of a reference, in English numbering')
    .action(
      asJson(async (id, ref) => {
        if (!refExists(ref)) {
          throw new Refusal('errors.noSuchPassage');
        }
        const { library } = await startPhone();
        return { verses: await library.readPassage(id, ref) };
      }),
    );
