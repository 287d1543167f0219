import { useMemo } from 'react';
import {
  useInstalledPacks,
  usePassage,
  useReadingTranslation,
} from '../../context/useLibrary.js';
import { chapterOf } from '../../rules/bible/references.js';
import { gatherVocabulary } from '../../rules/memory/choices.js';
import { splitWords } from '../../rules/memory/words.js';

/** The words of a verse and its chapter, from which wrong choices come; undefined while loading. */
export const useVocabulary = ({ translation, ref, text }) => {
  const fallback = useReadingTranslation();
  const source = useInstalledPacks()[translation] ? translation : fallback;
  const { data: chapter, isPending } = usePassage(source, chapterOf(ref));

  return useMemo(() => {
    const texts = [text, ...(chapter ?? []).map(verse => verse.text)];
    return isPending
      ? undefined
      : gatherVocabulary(splitWords(texts.join(' ')));
  }, [chapter, isPending, text]);
};
