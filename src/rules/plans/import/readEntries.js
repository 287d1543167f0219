import { namesADay } from './labels.js';
import { isCitation, isWord, sortCitations } from './sortCitations.js';

// A card printed in two columns has two days on a line.
const splitAtDays = tokens => {
  const runs = [[]];
  let isFull = false;
  for (const token of tokens) {
    if (isFull && namesADay(token)) {
      runs.push([]);
      isFull = false;
    }
    isFull ||= isCitation(token) || token.kind === 'rest';
    runs.at(-1).push(token);
  }
  // A date after the readings is theirs.
  if (!isFull && runs.length > 1) {
    const last = runs.pop();
    runs.at(-1).push(...last);
  }
  return runs;
};

const readEntry = (tokens, isRow) => {
  const [first] = tokens;
  const isLabelled =
    isRow || tokens.some(namesADay) || first?.kind === 'number';
  const { refs, isDoubtful } = sortCitations(tokens, isLabelled);
  const citations = tokens.filter(isCitation);
  const hasWords = tokens.some(isWord);
  const isRest = tokens.some(token => token.kind === 'rest');
  const isEmpty = refs.length === 0;
  const isHeading = citations.length === 0 && (!hasWords || namesADay(first));

  return {
    refs,
    isLabelled,
    number: Number(tokens.find(token => token.kind === 'day')?.value),
    isUnmatched: isDoubtful || (isEmpty && (hasWords || citations.length > 0)),
    isBare: citations.every(citation => citation.isBare),
    hasNumbers: tokens.some(
      (token, place) =>
        /^\d+-\d+$/.test(token.text) || (place > 0 && token.kind === 'number'),
    ),
    isPart: first?.kind === 'part',
    opensDay: isLabelled && isHeading && !isRow && !isRest && !isDoubtful,
    closesDay: isEmpty && (isLabelled || isRest || first?.kind === 'week'),
  };
};

/** What a line's tokens say: one entry for each day that it speaks of. */
export const readEntries = (tokens, isRow = false) =>
  splitAtDays(tokens).map(run => readEntry(run, isRow));
