import {
  chapterOf,
  formatRef,
  parseRef,
} from '../../../rules/bible/references.js';
import { asLastTrack } from '../../../rules/listening/items.js';
import { openScripture } from './scripture.js';

// The translation's own chapters, which English numbering may lack or divide elsewhere.
const cutAtChapters = ({ chapters, verseCounts }, ref) => {
  const { start, end } = parseRef(ref);
  const within = chapters.slice(
    chapters.indexOf(chapterOf(ref)),
    chapters.indexOf(chapterOf(formatRef(end))) + 1,
  );
  if (!start.verse) {
    return within;
  }
  return within.map((chapter, index) => {
    const whole = parseRef(chapter).start;
    return formatRef(
      index === 0 ? start : { ...whole, verse: 1 },
      index === within.length - 1
        ? end
        : { ...whole, verse: verseCounts[chapter] },
    );
  });
};

/** One day of a plan. Hearing it to its end finishes the day. */
export const openPlan = async (account, { translation, refs }, failedParts) => {
  const { numbering, trackOf, languageOf } = await openScripture(
    account,
    translation,
    failedParts,
  );
  const passages = refs.flatMap(ref =>
    cutAtChapters(numbering, numbering.toOwn(ref)),
  );
  const parts = [...new Set(passages)];

  const itemsOf = async passage => {
    const items = await trackOf(passage, passage);
    return passage === parts.at(-1) ? asLastTrack(items) : items;
  };

  return { parts, itemsOf, languageOf };
};
