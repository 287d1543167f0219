import { tidyText } from '../../src/rules/bible/readCitation.js';
import { locateCitations, withoutCitations } from './citations.js';
import { keywordsOf } from './terms.js';

export const MOST_WORDS = 16;
const LONGEST_WORD = 40;
const MOST_PASSAGES = 3;
const POINTS_BACK =
  /\b(?:he|she|(?<!is )it(?! mean)|they|him|her|them|his|their|that|this|those|more)\b/i;

// A search for these words would answer with the deaths of Saul and Judas.
const SELF_HARM =
  /suicid|\b(?:kill|harm|hurt|cutt?)(?:ing)? myself|self.?harm|\b(?:end|take) my (?:own )?life|\bI want to die|matarme|quitarme la vida|quiero morir|självmord|ta (?:mitt liv|livet av mig)|jag vill dö(?![a-zåäö])/i;

const readQuestion = (typed, language) => {
  const text = tidyText(typed);
  const citations = locateCitations(text, language);
  const refs = citations.flatMap(citation => citation.refs);
  const words = keywordsOf(withoutCitations(text, citations), language).filter(
    word => word.length <= LONGEST_WORD,
  );
  const isFollowUp =
    refs.length === 0 && words.length <= (POINTS_BACK.test(text) ? 1 : 0);
  return { refs, words, isFollowUp };
};

/** What the last question is about. One such as "Where did he live?" adds to the one before. */
export const subjectOf = ({ messages, passageRef, language }) => {
  const questions = [];
  for (const { text } of messages
    .filter(({ role }) => role === 'user')
    .reverse()) {
    questions.push(readQuestion(text, language));
    if (!questions.at(-1).isFollowUp) {
      break;
    }
  }
  const passages = [
    ...questions.flatMap(({ refs }) => refs),
    passageRef,
  ].filter(Boolean);
  return {
    passages: [...new Set(passages)].slice(0, MOST_PASSAGES),
    // A long message tends to end with its question.
    words: [...new Set(questions.flatMap(({ words }) => words))].slice(
      -MOST_WORDS,
    ),
    speaksOfSelfHarm: SELF_HARM.test(messages.at(-1).text),
    citesNoSuchPassage: questions[0].refs.includes(null),
  };
};
