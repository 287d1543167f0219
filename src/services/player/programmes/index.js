import { openBible } from './bible.js';
import { openDevotional } from './devotional.js';
import { openPlan } from './plan.js';
import { openRadio } from './radio.js';

const KINDS = {
  bible: openBible,
  devotional: openDevotional,
  plan: openPlan,
  radio: openRadio,
};

/**
 * Opens what a programme names:
 *   parts       its chapters, paragraphs or verses, as ids in order
 *   itemsOf     resolves a part's queue items; none if it cannot be played
 *   languageOf  the language of the voice that would read a part
 *   loop        whether it starts again when it ends
 *   reach       how many parts a queue holds behind and ahead; all if absent
 *   locate      turns a place of its own kind into `{part, ref}`
 */
export const openProgramme = (account, programme, failedParts = []) =>
  KINDS[programme.kind](account, programme, failedParts);
