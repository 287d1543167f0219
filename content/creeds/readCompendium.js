import { parse } from 'yaml';
import { toUnit } from './toUnit.js';

const readQuestions = (questions, chapter) =>
  questions.map(({ number, question, answer, verses }) => ({
    number,
    chapter,
    ...toUnit({ question, text: answer, verses }),
  }));

// Folded YAML leaves one line break between paragraphs, and literal YAML two.
const unfold = ({ text, verses }) =>
  toUnit({
    text: /^.{90}/m.test(text) ? text.replaceAll('\n', '\n\n') : text,
    verses,
  });

const readChapter = (chapter, index) => {
  const name = chapter.name.replace(/\.$/, '');
  return (
    chapter.articles?.map(article => ({
      number: `${chapter.number}.${article.number}`,
      chapter: `${chapter.number}. ${name}`,
      ...unfold(article),
    })) ?? {
      number: chapter.number ?? index,
      title: /^[IVX]+$/.test(name) ? undefined : name,
      ...unfold(chapter),
    }
  );
};

/** The units of a file of the Compendium of Reformed Standards, in any of its shapes. */
export const readCompendium = yaml => {
  const { days, questions, chapters, ...whole } = parse(yaml);
  return (
    days?.flatMap(day =>
      readQuestions(day.questions, `Lord’s Day ${day.number}`),
    ) ??
    (questions && readQuestions(questions)) ??
    chapters?.flatMap(readChapter) ?? [{ number: 1, ...toUnit(whole) }]
  );
};
