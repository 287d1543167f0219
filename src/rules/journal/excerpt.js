import { foldText } from '../foldText.js';

const LEAD = 60;
const LENGTH = 400;

/** The start of a long text, or the part where a search's first word stands. */
export const excerptOf = (body, query = '') => {
  const [word] = foldText(query).trim().split(/\s+/);
  const text = body.normalize().replace(/\s+/g, ' ');
  const place = word ? foldText(text).indexOf(word) : 0;
  const start = place > LEAD ? text.lastIndexOf(' ', place - LEAD / 2) + 1 : 0;
  return (start > 0 ? '…' : '') + text.slice(start, start + LENGTH);
};
