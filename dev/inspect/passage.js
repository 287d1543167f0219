import { Refusal } from '../../src/rules/Refusal.js';
import { refExists } from '../../src/rules/bible/references.js';
import { startPhoneWith } from '../libraryPhone.js';

export const addCommand = (program, asJson) =>
  program
    .command('passage <id> <ref>')
    .description(
      'the verses of a reference in English numbering, as that Bible numbers them',
    )
    .action(
      asJson(async (id, passage) => {
        if (!refExists(passage)) {
          throw new Refusal('errors.noSuchPassage');
        }
        const { library } = await startPhoneWith([id]);
        if (library.getState().installed[id]?.kind !== 'bible') {
          throw new Error(`The pack "${id}" is not a Bible.`);
        }
        const verses = await library.readPassage(id, passage);
        return {
          verses: verses.map(({ ref, ownRef = ref, text }) => ({
            ref: ownRef,
            text,
          })),
        };
      }),
    );
