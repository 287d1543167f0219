import { namesADay } from './labels.js';

const isCitation = token => token.kind === 'citation';
const isWord = token => token?.kind === 'word';
const isSetOff = token => /[^a-z&]/i.test(token.before);
const opensRemark = token => /[-:(\t|"]/.test(token.before);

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
  const firstWord = tokens.findIndex(isWord);
  const firstCitation = tokens.findIndex(isCitation);
  const numbered = tokens.filter(token => isCitation(token) && !token.isBare);
  const themeAt = tokens.findIndex(
    (token, place) => place > firstCitation && /[-(]/.test(token.before),
  );

  // Most books are also names of people, so one without numbers counts only
  // where nothing else could be meant.
  const isWholeBook = (token, place) =>
    (themeAt < 0 || place < themeAt) &&
    !numbered.some(other => other.book === token.book) &&
    (firstWord < 0 ||
      (isLabelled &&
        tokens.every((each, at) => {
          const isBorder = at > 0 && isWord(each) !== isWord(tokens[at - 1]);
          return !isBorder || opensRemark(each);
        })));

  // In running text a citation must end its phrase. A word before John may be
  // the misread number of a letter.
  const standsOut = (token, place) =>
    !isWord(tokens[place - 1]) ||
    isSetOff(token) ||
    (token.book !== 'JHN' &&
      /^\S{3}/.test(token.text.replace(/^\d /, '')) &&
      !(isWord(tokens[place + 1]) && !isSetOff(tokens[place + 1])));

  const refs = [];
  let isDoubtful = false;
  tokens.forEach((token, place) => {
    if (isCitation(token)) {
      const counts = (token.isBare ? isWholeBook : standsOut)(token, place);
      refs.push(...(counts ? token.refs.filter(Boolean) : []));
      const isRemark =
        token.isBare &&
        (numbered.some(other => other.book === token.book) ||
          (themeAt >= 0 && place >= themeAt && firstWord >= 0));
      isDoubtful ||= counts ? token.refs.includes(null) : !isRemark;
    } else if (token.kind === 'number' || /^\d+-\d+$/.test(token.text)) {
      // "Hezekiah 4", or a number that no citation took.
      const isCount = isWord(tokens[place + 1]) && !tokens[place + 1].before;
      isDoubtful ||=
        (isWord(tokens[place - 1]) && !/[^.]/.test(token.before) && !isCount) ||
        (refs.length > 0 && (!isCount || !/-/.test(refs.at(-1))));
    } else if (isWord(token)) {
      // A lone word in a list of readings may be a misspelt book.
      isDoubtful ||=
        !isWord(tokens[place - 1]) &&
        !isWord(tokens[place + 1]) &&
        [token, tokens[place + 1]].some(each => /^[,;&]$/.test(each?.before));
    }
  });

  const isRest = tokens.some(token => token.kind === 'rest');
  const isEmpty = refs.length === 0;
  const isJunk = isEmpty && (firstWord >= 0 || firstCitation >= 0);
  return {
    refs,
    isLabelled,
    number: Number(tokens.find(token => token.kind === 'day')?.value),
    isUnmatched: isDoubtful || isJunk,
    isBare: numbered.length === 0,
    isPart: first?.kind === 'part',
    opensDay:
      isLabelled &&
      !isRow &&
      !isRest &&
      !isDoubtful &&
      firstCitation < 0 &&
      (firstWord < 0 || namesADay(first)),
    closesDay: isEmpty && (isLabelled || isRest || first?.kind === 'week'),
  };
};

/** What a line's tokens say: one entry for each day that it speaks of. */
export const readEntries = (tokens, isRow = false) =>
  splitAtDays(tokens).map(run => readEntry(run, isRow));
