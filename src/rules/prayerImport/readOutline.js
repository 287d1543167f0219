import { LIMITS } from '../../constants/limits.js';
import { foldText } from '../foldText.js';
import { refuseMany } from './limits.js';
import { readLine } from './readLine.js';
import { looksLikeName, splitNames, splitNotes } from './splitLine.js';

const LONGEST_HEADING = 60;
// With more lines than this for each item allowed, a list is refused unread.
const LINES_PER_ITEM = 10;
const PAGE_TITLE =
  /\b(prayer (list|requests|points|chain)|(lista|motivos|peticiones) de oracion|bonelista|boneamnen)\b|^(my )?prayers$/;
const USUAL_HEADING =
  /^(my |our )?(family|friends|church|work|school|missions|missionaries|world|neighbou?rs|health|healing|personal|praises?|thanksgiving|(small|home) group|in hospital|hospitali[sz]ed|homebound|shut-?ins|(the )?(sick|bereaved)|military|(nursing|care) homes|(for )?those .+|familia|amigos|iglesia|trabajo|misiones|salud|enfermos|familj(en)?|vanner|forsamling(en)?|kyrkan|jobbet|varlden|sjuka)$/;

// Mail breaks long lines, and no request ends in one of these words.
const BROKEN_OFF =
  /\s(to|for|from|of|and|the|with|at|his|their|del?|y|con|och|till|med)$/;

const isCapitals = text =>
  text === text.toUpperCase() && /\p{Lu}{3}/u.test(text);
const hasNotes = line => splitNotes(line.text).notes !== '';
const isUsualHeading = line => USUAL_HEADING.test(foldText(line.text));

/** The lines that hold words. Each knows whether a gap stands above it or a rule below. */
const listLines = text => {
  const lines = [];
  let opensBlock = true;
  for (const source of text.split(/\r?\n|[\u2028\u2029\v\f]/)) {
    const line = source.trim() && readLine(source);
    const above = !opensBlock && lines.at(-1);
    if (
      line.text &&
      above.marker &&
      !line.marker &&
      !line.isMarkedHeading &&
      above.text.length < LIMITS.titleCharacters &&
      BROKEN_OFF.test(above.text)
    ) {
      above.text += ` ${line.text}`;
    } else if (line.text) {
      refuseMany(lines.push({ ...line, opensBlock }) / LINES_PER_ITEM);
    } else if (line.isRule && !opensBlock && lines.at(-1).opensBlock) {
      lines.at(-1).isUnderlined = true;
    }
    opensBlock = !line.text;
  }
  return lines;
};

// Whether a line with no mark of a heading stands over the lines below it.
const headsList = (line, next, hasBlocks) => {
  if (line.marker || line.text.length > LONGEST_HEADING || hasNotes(line)) {
    return false;
  }
  if (next.marker || line.isUnderlined) {
    return true;
  }
  if (isCapitals(line.text) && !isCapitals(next.text)) {
    // A few capitals are as likely an abbreviation, such as USA.
    return (
      line.text.length > 4 ||
      isUsualHeading(line) ||
      (hasBlocks && line.opensBlock && !next.opensBlock)
    );
  }
  if (next.indent > line.indent) {
    return isUsualHeading(line) || hasNotes(next);
  }
  return (
    line.opensBlock &&
    !next.opensBlock &&
    isUsualHeading(line) &&
    !isUsualHeading(next) &&
    (hasBlocks || hasNotes(next))
  );
};

// Pasting often loses the indents, and leaves only another kind of bullet.
const isUnder = (line, parent) => {
  if (line.indent > parent.indent + 1) {
    return true;
  }
  if (
    !parent.marker ||
    line.marker === parent.marker ||
    line.indent < parent.indent
  ) {
    return false;
  }
  if (line.marker) {
    return (
      line.marker === 'inner' ||
      (parent.marker === 'number' && !line.opensBlock)
    );
  }
  return (
    !line.opensBlock && !line.isMarkedHeading && /^\p{Ll}/u.test(line.text)
  );
};

// A paragraph that opens with a name alone, and goes on in sentences about them.
const tellsOf = (line, parent) =>
  parent.opensBlock &&
  !line.opensBlock &&
  !line.marker &&
  looksLikeName(parent.text) &&
  /\s\p{Ll}.*[.!]$/u.test(line.text.slice(-LIMITS.titleCharacters)) &&
  splitNames(line.text).length === 1 &&
  !hasNotes(line);

/** Reads a list as people type it: headings, items, and notes beside or under them. */
export const readOutline = text => {
  const lines = listLines(text);
  const hasBlocks = lines.some((line, index) => index > 0 && line.opensBlock);
  const items = [];
  let list = null;
  let parent = null;

  lines.forEach((line, index) => {
    const next = lines[index + 1];
    const isPageTitle =
      index === 0 && !line.marker && PAGE_TITLE.test(foldText(line.text));
    if (
      parent &&
      (isUnder(line, parent) || (hasBlocks && tellsOf(line, parent)))
    ) {
      items.at(-1).notes += `\n${line.text}`;
    } else if (
      next &&
      (line.isMarkedHeading || isPageTitle || headsList(line, next, hasBlocks))
    ) {
      list = line.text;
      parent = null;
    } else {
      const { title, notes } = splitNotes(line.text);
      for (const name of notes || line.marker ? [title] : splitNames(title)) {
        refuseMany(
          items.push({ title: name, notes, list, isArchived: line.isTicked }),
        );
      }
      parent = line;
    }
  });
  return items;
};
