import { Refusal } from '../../src/rules/Refusal.js';
import { parseRef, refExists } from '../../src/rules/bible/references.js';
import { libraryWithBible } from '../libraryPhone.js';

export const addCommand = (program, asJson) =>
  program
    .command('passage <id> <ref>')
    .description(
      'the verses of a reference in English numbering, as that Bible numbers them',
    )
    .action(
      asJson(async (id, passage) => {
        if (!parseRef(passage)) {
          throw new Error(
            'Write the reference like JHN.3, JHN.3.16 or JHN.3.16-JHN.3.18.',
          );
        }
        if (!refExists(passage)) {
          throw new Refusal('errors.noSuchPassage');
        }
        const library = await libraryWithBible(id);
        const verses = await library.readPassage(id, passage);
        return {
          verses: verses.map(({ ref, ownRef = ref, text }) => ({
            ref: ownRef,
            text,
          })),
        };
      }),
    );
