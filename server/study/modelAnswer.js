import { STUDY_LIMITS } from '../../src/constants/study.js';
import { tidyText } from '../../src/rules/bible/readCitation.js';
import { foldWord, splitWords } from '../../src/rules/search/words.js';
import { shorten } from '../../src/rules/shorten.js';
import { locateCitations, withoutCitations } from './citations.js';

const MOST_REFERENCES = 12;
const SHORTEST_QUOTATION = 4;

const QUOTATION =
  /[“”"«][^“”"«»]*(?:[”"»]|$)|(?<![\p{L}\d])['‘].*?['’](?![\p{L}\d])/gu;
// A citation in brackets or after a dash stays with the sentence before it.
const SENTENCE_GAP = /(?<=[.!?][”"»’']?) (?=(?:[1-3] )?\p{Lu}|[“"«¿¡])/gu;
// Numbers after a name that is no book, such as "Hezekiah 3:4" or "3 Corinthians 2".
const STRAY_CITATION =
  /\p{Lu}\p{L}+\.? \d+:\d+|\b\d \p{Lu}\p{L}+\.? \d{1,3}\b|\b[1-3A-Z][A-Z]{2}\.\d/u;

const wordsOf = text =>
  splitWords(text)
    .map(word => foldWord(word))
    .join(' ');

const splitSentences = line => {
  const quotations = [...line.matchAll(QUOTATION)];
  const starts = [...line.matchAll(SENTENCE_GAP)]
    .map(({ index }) => index)
    .filter(
      at =>
        !quotations.some(
          ({ 0: text, index }) => at > index && at < index + text.length,
        ),
    );
  return [0, ...starts].map((start, at) =>
    line.slice(start, starts[at]).trim(),
  );
};

const withoutMarkdown = text =>
  text
    .replace(/\*\*|^#+ /gm, '')
    .replace(/\s*^> ?[“"]?(.*?)[”"]?$/gm, ' “$1”')
    .replace(/ ?— ?/g, ' - ');

/**
 * A model's words, made safe to show. A sentence that cites a passage that does not
 * exist goes. A quotation that no source holds gives way to the text of the
 * passage that its sentence cites, or takes the sentence with it.
 */
export const modelAnswer = async (
  written,
  { readText, passages, excerpts },
  language,
) => {
  const references = new Set();

  const checkSentence = async sentence => {
    const citations = locateCitations(sentence, language);
    const refs = citations.flatMap(citation => citation.refs);
    if (
      refs.includes(null) ||
      STRAY_CITATION.test(withoutCitations(sentence, citations))
    ) {
      return '';
    }
    const texts = await Promise.all(refs.map(readText));
    const sources =
      refs.length > 0
        ? texts
        : [...passages, ...excerpts].map(({ text }) => text);
    const unfounded = (sentence.match(QUOTATION) ?? []).filter(
      quotation =>
        splitWords(quotation).length >= SHORTEST_QUOTATION &&
        !sources.some(text => wordsOf(text).includes(wordsOf(quotation))),
    );
    const canMend =
      unfounded.length === 1 && refs.length === 1 && !/\d/.test(unfounded[0]);
    if (texts.includes('') || (unfounded.length > 0 && !canMend)) {
      return '';
    }
    refs.forEach(ref => references.add(ref));
    return canMend
      ? sentence.replace(unfounded[0], () => `“${shorten(texts[0])}”`)
      : sentence;
  };

  const lines = [];
  for (const line of withoutMarkdown(
    written.slice(0, STUDY_LIMITS.answerCharacters),
  ).split('\n')) {
    const sentences = [];
    for (const sentence of splitSentences(tidyText(line))) {
      sentences.push(await checkSentence(sentence));
    }
    lines.push(sentences.filter(Boolean).join(' '));
  }
  if (references.size === 0) {
    throw new Error('Its answer cited no passage that exists');
  }
  return {
    from: 'model',
    text: lines
      .filter(line => /\p{L}/u.test(line))
      .join('\n\n')
      .slice(0, STUDY_LIMITS.answerCharacters),
    references: [...references].slice(0, MOST_REFERENCES),
  };
};
