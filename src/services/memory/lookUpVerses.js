import { LIMITS } from '../../constants/limits.js';
import { chapterOf, versesIn } from '../../rules/bible/references.js';
import { listTranslations } from '../../rules/bible/translations.js';
import { translationOf } from '../../rules/memory/translationOf.js';

// No run of this many verses fits in one text, so it is refused unread.
const TOO_MANY_VERSES = 2000;

/**
 * Finds the text of each item, `{ref, source?, text?}`, in the translation that
 * `source` names or else in `translation`. Gives verses ready to add; one that
 * cannot be added has a `problem`, the key of its message. `apart` makes a verse
 * of its own of each verse in a range. References are in English numbering unless
 * `isTyped`: people type the numbers that their own Bible prints.
 */
export const lookUpVerses = async (
  { library, records },
  items,
  { translation: chosen, apart, isTyped },
) => {
  const packs = listTranslations(library.getState().installed);

  const inEnglishNumbering = async (translation, ref) => {
    if (!isTyped || !packs.some(({ id }) => id === translation)) {
      return ref;
    }
    const { verseCounts, toEnglish } = await library.readNumbering(translation);
    return chapterOf(ref.split('-').at(-1)) in verseCounts
      ? toEnglish(ref)
      : ref;
  };

  const read = async ({ source, ...item }) => {
    const translation = translationOf({ source, ...item }, packs, chosen);
    const verse = {
      ...item,
      translation,
      ref: await inEnglishNumbering(translation, item.ref),
    };
    if (verse.text) {
      return [verse];
    }
    if (
      verse.ref.includes('-') &&
      versesIn(verse.ref).length > TOO_MANY_VERSES
    ) {
      return [{ ...verse, problem: 'memory.errors.tooLong' }];
    }
    const found = await library.readPassage(verse.translation, verse.ref);
    if (found.length === 0) {
      return [{ ...verse, problem: 'errors.noSuchVerse' }];
    }
    return apart
      ? found.map(({ ref, text }) => ({ ...verse, ref, text }))
      : [{ ...verse, text: found.map(({ text }) => text).join(' ') }];
  };

  const keyOf = ({ translation, ref }) => `${translation}/${ref}`;
  const known = new Set((await records.list('memoryVerses')).map(keyOf));
  const verses = [];
  for (const item of items) {
    for (const verse of await read(item)) {
      if (verse.text?.length > LIMITS.textCharacters) {
        verse.problem = 'memory.errors.tooLong';
      } else if (known.has(keyOf(verse))) {
        verse.problem ??= 'memory.errors.alreadyAdded';
      }
      known.add(keyOf(verse));
      verses.push(verse);
    }
  }
  return verses;
};
