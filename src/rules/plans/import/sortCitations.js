export const isCitation = token => token.kind === 'citation';
export const isWord = token => token?.kind === 'word';

const isSetOff = token => /[^a-z&]/i.test(token.before);
const opensRemark = token => /[-:(\t|"]/.test(token.before);
const runsOnAsProse = next => isWord(next) && !isSetOff(next);

// Whether all the words stand apart from the rest, as a theme or a note does.
const keepsWordsApart = tokens =>
  tokens.every(
    (token, place) =>
      place === 0 ||
      isWord(token) === isWord(tokens[place - 1]) ||
      opensRemark(token),
  );

// In running text a citation must end its phrase. What stands just before John
// may be the misread number of a letter.
const standsOut = (tokens, place) => {
  const [token, before] = [tokens[place], tokens[place - 1]];
  const isStrayNumber =
    before?.kind === 'number' && tokens[place - 2]?.kind === 'day';
  return (
    isSetOff(token) ||
    !(isWord(before) || isStrayNumber) ||
    (token.book !== 'JHN' &&
      /^(\d )?\S{3}/.test(token.text) &&
      !runsOnAsProse(tokens[place + 1]))
  );
};

// "Hezekiah 4", or a number after a reading that no citation took.
const isLooseNumber = (tokens, place, lastRef) => {
  const isCount = runsOnAsProse(tokens[place + 1]);
  const followsName =
    isWord(tokens[place - 1]) && !/[^.]/.test(tokens[place].before);
  return isCount
    ? Boolean(lastRef) && !lastRef.includes('-')
    : followsName || Boolean(lastRef);
};

// A lone word in a list of readings may be a misspelt book.
const isLooseWord = (tokens, place) =>
  !isWord(tokens[place - 1]) &&
  !isWord(tokens[place + 1]) &&
  [tokens[place], tokens[place + 1]].some(token =>
    /^[,;&\t|]$/.test(token?.before),
  );

/**
 * Tells a day's readings from names in its prose: `{refs, isDoubtful}`. It is
 * doubtful where anything that might be a reading was left out.
 */
export const sortCitations = (tokens, isLabelled) => {
  const hasWords = tokens.some(isWord);
  const firstCitation = tokens.findIndex(isCitation);
  const themeAt = tokens.findIndex(
    (token, place) => place > firstCitation && /[-(]/.test(token.before),
  );
  const citedBooks = new Set(
    tokens.filter(token => !token.isBare).map(token => token.book),
  );
  // Most books are also names of people, so one without numbers counts only
  // where nothing else could be meant.
  const takesWholeBooks = !hasWords || (isLabelled && keepsWordsApart(tokens));

  const refs = [];
  const take = (citation, counts) => {
    refs.push(...citation.refs.filter(ref => counts && ref));
    return counts && !citation.refs.includes(null);
  };

  const isAccountedFor = (token, place) => {
    if (token.isBare) {
      const isTheme = themeAt >= 0 && place >= themeAt;
      return (
        citedBooks.has(token.book) ||
        (isTheme && hasWords) ||
        take(token, takesWholeBooks && !isTheme)
      );
    }
    if (isCitation(token)) {
      return take(token, standsOut(tokens, place));
    }
    if (token.kind === 'number' || /^\d+-\d+$/.test(token.text)) {
      return !isLooseNumber(tokens, place, refs.at(-1));
    }
    return !isWord(token) || !isLooseWord(tokens, place);
  };

  return { refs, isDoubtful: tokens.map(isAccountedFor).includes(false) };
};
