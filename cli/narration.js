import { fetchRecordings } from '../content/narration/fetchRecordings.js';
import {
  installBerean,
  installLicensed,
} from '../content/narration/installNarration.js';
import { folderOf } from '../server/narration/recordings.js';
import { readSettings } from '../server/settings.js';

const REPORT_EVERY = 25;

const chooseBooks = (chapters, given) => {
  const books = given.map(book => book.toUpperCase());
  const bookOf = ({ chapter }) => chapter.slice(0, 3);
  const unknown = books.find(book => !chapters.map(bookOf).includes(book));
  if (unknown) {
    throw new Error(
      `The narration has no book "${unknown}". Use codes such as PSA and JHN.`,
    );
  }
  return chapters.filter(
    each => books.length === 0 || books.includes(bookOf(each)),
  );
};

/** Puts a narration on the server: the Berean one, or a licensee's `from` a folder. */
export const addNarration = async (
  settings,
  { books = [], onProgress, ...options },
) => {
  const { from, translation, narrator } = options;
  const given = [from, translation, narrator].filter(Boolean);
  if (given.length > 0 && given.length < 3) {
    throw new Error('--from, --translation and --narrator go together.');
  }
  const narration = await (from ? installLicensed : installBerean)(
    settings,
    options,
  );
  const chapters = chooseBooks(narration.chapters, books);
  const folder = folderOf(settings, narration.id);
  const { done, failures } = await fetchRecordings({
    chapters,
    folder,
    from,
    onProgress,
  });
  const summary = `${done} of ${chapters.length} chapters are in ${folder}.`;
  if (failures.length > 0) {
    const lines = failures.map(
      ({ chapter, reason }) => `${chapter}: ${reason}`,
    );
    throw new Error(
      [...lines, `${summary} Run the command again for the rest.`].join('\n'),
    );
  }
  return summary;
};

const printProgress = ({ done, total }) =>
  done % REPORT_EVERY === 0 && console.error(`${done} of ${total} chapters`);

export const narrationCommand = program =>
  program
    .command('narration')
    .description(
      'download the narrated Berean Standard Bible, or add licensed audio',
    )
    .argument('[books...]', 'only these books, such as PSA JHN')
    .option(
      '--from <folder>',
      'licensed recordings and their *.timing.json files',
    )
    .option('--translation <id>', 'the Bible that they read, such as lsb')
    .option('--narrator <name>', 'who reads')
    .option('--notice <text>', 'the copyright notice that Credits shows')
    .action(async (books, options) => {
      const settings = readSettings(process.env);
      console.log(
        await addNarration(settings, {
          ...options,
          books,
          onProgress: printProgress,
        }),
      );
    });
