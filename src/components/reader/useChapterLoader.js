import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useApp } from '../../context/AppContext';
import { layOutChapter } from '../../rules/bible/layOutChapter.js';

const READ_AHEAD_AFTER_MS = 500;

const layouts = new WeakMap();

/**
 * Reads a translation's chapters and lays them out, each once. Those that are `likely`
 * to be opened next are loaded in the first pause.
 */
export const useChapterLoader = ({
  translation,
  pack,
  numbering,
  byVerse,
  likely,
}) => {
  const { library } = useApp();
  const queryClient = useQueryClient();
  const queryFor = ref => ({
    queryKey: ['pack', translation, pack?.version, 'chapter', ref],
    queryFn: () => library.readChapter(translation, ref),
    staleTime: Infinity,
  });

  const layOut = (ref, blocks) => {
    if (blocks && numbering && layouts.get(blocks)?.byVerse !== byVerse) {
      const text = layOutChapter(
        blocks,
        numbering.englishVersesIn(ref),
        byVerse,
      );
      layouts.set(blocks, { byVerse, text });
    }
    return numbering && layouts.get(blocks)?.text;
  };
  const blocksOf = ref => queryClient.getQueryData(queryFor(ref).queryKey);
  const load = async ref => {
    await queryClient.prefetchQuery(queryFor(ref));
    layOut(ref, blocksOf(ref));
  };

  const readAhead = useEffectEvent(() => likely.filter(Boolean).forEach(load));
  const likelyKey = likely.join();
  useEffect(() => {
    const timer =
      numbering && setTimeout(() => readAhead(), READ_AHEAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, [numbering, likelyKey]);

  return { queryFor, blocksOf, layOut, load };
};
