import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useApp } from '../../context/AppContext';
import { layOutChapter } from '../../rules/bible/layOutChapter.js';

const READ_AHEAD_AFTER_MS = 500;

const layouts = new WeakMap();

/** A chapter's `text` and its `query`, and `load`, which reads and lays out another ahead. */
export const useChapter = ({
  translation,
  version,
  numbering,
  byVerse,
  chapter,
  neighbours,
}) => {
  const { library } = useApp();
  const queryClient = useQueryClient();
  const queryFor = ref => ({
    queryKey: ['pack', translation, version, 'chapter', ref],
    queryFn: () => library.readChapter(translation, ref),
    staleTime: Infinity,
  });
  const query = useQuery({ ...queryFor(chapter), enabled: Boolean(numbering) });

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

  const readAhead = useEffectEvent(() =>
    neighbours.filter(Boolean).forEach(load),
  );
  useEffect(() => {
    const timer =
      query.data && setTimeout(() => readAhead(), READ_AHEAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, [query.data]);

  return {
    query,
    text: layOut(chapter, query.data),
    load,
    whenLoaded: (ref, act) => (blocksOf(ref) ? act() : load(ref).then(act)),
  };
};
