const EXCERPT_CHARACTERS = 520;

/** The start of a text, to the end of a sentence where one is near. */
export const shorten = (text, most = EXCERPT_CHARACTERS) => {
  const line = text.replace(/\s+/g, ' ').trim();
  if (line.length <= most) {
    return line;
  }
  const start = line.slice(0, most);
  const [sentences = ''] = /^.*[.!?][”’]?(?= [\p{Lu}“])/u.exec(start) ?? [];
  return sentences.length > most / 2
    ? sentences
    : `${start.replace(/ \S*$/, '')}…`;
};
