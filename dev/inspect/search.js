import { versesIn } from '../../src/rules/bible/references.js';
import { libraryWithBible } from '../libraryPhone.js';

const search = async (id, query) => {
  const library = await libraryWithBible(id);
  const found = await library.search(id, query);
  const { toEnglish } = await library.readNumbering(id);
  return { refs: [...new Set(found.keys().map(toEnglish).flatMap(versesIn))] };
};

export const addCommand = (program, asJson) =>
  program
    .command('search <id> <query>')
    .description('the verses that match a query, in English numbering')
    .action(asJson(search));
