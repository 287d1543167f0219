import { foldText } from '../foldText.js';
import { looksLikeName } from './splitLine.js';

const RELATIVE =
  /^((my|our|mi|min) )?(mum|mom|mother|dad|father|wife|husband|son|daughter|sister|brother|grand(ma|pa|mother|father)|friend|boss|mama|papa|madre|padre|espos[oa]|hij[oa]|herman[oa]|abuel[oa]|mamma|pappa|fru|dotter|syster|bror)$/;
const TOPIC =
  /\b(the|church|elders|missions?|world|government|work|job|school|health|healing|wisdom|patience|peace|revival|youth|finances|guidance|unity|forgiveness|ministry|group|team|iglesia|misiones|trabajo|salud|sabiduria|paciencia|gobierno|kyrkan|forsamlingen|jobbet|halsa|vishet|talamod|fred i|vackelse)\b/;

/** Titles, and lists' names, are the same when equal apart from case and spacing. */
export const titleKey = title =>
  title.normalize().toLowerCase().replace(/\s+/g, ' ').trim();

export const guessKind = title => {
  const words = foldText(title);
  return RELATIVE.test(words) || (looksLikeName(title) && !TOPIC.test(words))
    ? 'person'
    : 'topic';
};

/**
 * Gives each item its first destination, `to`: a new `person` or `topic` card, or
 * for a duplicate its `twin`, the card of the same title. A duplicate starts with
 * `isKept` off, and `repeats` says whether of a `card` or of an earlier `item`.
 * The user may also send an item `to` any `card`.
 */
export const suggestDestinations = (items, cards) => {
  const seen = new Map(cards.map(card => [titleKey(card.title), 'card']));
  return items.map(item => {
    const key = titleKey(item.title);
    const repeats = seen.get(key);
    seen.set(key, repeats ?? 'item');
    return {
      ...item,
      repeats,
      isKept: !repeats,
      to: repeats ? 'twin' : guessKind(item.title),
    };
  });
};
