import { DomUtils, parseDocument } from 'htmlparser2';
import { toUnit } from './toUnit.js';

// The editor's glosses are dropped, but for one that the sense needs.
const withoutGlosses = text =>
  text
    .replace(/\s+/g, ' ')
    .replace('[have declared]', 'have declared')
    .replace(/ (?:\[[^\]]*\]|\(begotten\))/g, '');

/** A reader of the creed that these elements of Schaff's volume hold. */
export const readSchaff = (ids, joint) => xml => {
  const volume = parseDocument(xml, { xmlMode: true });
  const texts = ids.map(id => {
    const element = DomUtils.getElementById(id, volume);
    DomUtils.getElementsByTagName('note', element).forEach(
      DomUtils.removeElement,
    );
    return withoutGlosses(DomUtils.textContent(element));
  });
  return [{ number: 1, ...toUnit({ text: texts.join(joint) }) }];
};
