import fs from 'node:fs';
import { Option } from 'commander';
import { readSettings } from '../server/settings.js';
import { LANGUAGES } from '../src/constants/languages.js';
import { addNarration } from './narration.js';

const run = async (folder, options) => {
  if (!fs.statSync(folder, { throwIfNoEntry: false })?.isDirectory()) {
    throw new Error(`${folder} is not a folder.`);
  }
  const { narrator, notice } = options;
  const hasAudio = fs
    .readdirSync(folder, { recursive: true })
    .some(file => /\.timing\.json$/i.test(file));
  if (hasAudio && !narrator) {
    throw new Error(
      'The folder has audio timings. Name their reader with --narrator.',
    );
  }

  const settings = readSettings(process.env);
  const { addBible } = await import('../content/addBible.js');
  const { id, title, chapters } = await addBible(settings, {
    ...options,
    folder,
  });
  console.log(`Added ${title} as "${id}". Chapters: ${chapters}.`);
  if (narrator) {
    console.log(
      await addNarration(settings, {
        from: folder,
        translation: id,
        narrator,
        notice,
      }),
    );
  }
};

export const addBibleCommand = program =>
  program
    .command('add-bible')
    .description('add a Bible that you hold a licence for, with its audio')
    .argument(
      '<folder>',
      'USFM files, and any recordings with *.timing.json files',
    )
    .requiredOption('--abbreviation <letters>', 'such as LSB')
    .requiredOption('--title <title>', 'its full name')
    .requiredOption(
      '--notice <text>',
      'the copyright notice that Credits shows',
    )
    .addOption(
      new Option('--language <code>', 'the language of the text')
        .choices(Object.keys(LANGUAGES))
        .default('en'),
    )
    .option('--narrator <name>', 'who reads the recordings')
    .option('--hebrew-numbering', 'its Old Testament is numbered as in Hebrew')
    .option('--shifts <list>', 'other numbering, such as "MAL.4.1-6=3.19-24"')
    .action(run);
