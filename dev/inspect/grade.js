import { Argument } from 'commander';
import { gradeSpeech } from '../../src/rules/memory/speaking.js';
import {
  enterWord,
  gradeTyping,
  readField,
  startTyping,
} from '../../src/rules/memory/typing.js';
import { splitWords } from '../../src/rules/memory/words.js';

const typed = mode => (words, input) =>
  gradeTyping(enterWord(readField(startTyping(words, mode), input)));

const GRADERS = {
  'first-letter': typed('firstLetter'),
  full: typed('full'),
  speak: gradeSpeech,
};

export const addCommand = (program, asJson) =>
  program
    .command('grade')
    .addArgument(new Argument('<mode>').choices(Object.keys(GRADERS)))
    .argument('<text>', 'the verse')
    .argument('<input>', 'what was typed or heard')
    .option('--language <code>', 'the language that was spoken', 'en')
    .description('the accuracy of one memory review')
    .action(
      asJson((mode, text, input, { language }) => ({
        accuracy: GRADERS[mode](splitWords(text), input, language).accuracy,
      })),
    );
