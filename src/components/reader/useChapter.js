import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useApp } from '../../context/AppContext';

const READ_AHEAD_AFTER_MS = 500;

/** The `query` for a chapter's blocks, and `load`, which readies another chapter's. */
export const useChapter = ({ translation, version, chapter, neighbours }) => {
  const { library } = useApp();
  const queryClient = useQueryClient();
  const queryFor = ref => ({
    queryKey: ['pack', translation, version, 'chapter', ref],
    queryFn: () => library.readChapter(translation, ref),
    staleTime: Infinity,
  });
  const load = ref => queryClient.prefetchQuery(queryFor(ref));
  const query = useQuery({ ...queryFor(chapter), enabled: Boolean(chapter) });

  const readAhead = useEffectEvent(() =>
    neighbours.filter(Boolean).forEach(load),
  );
  useEffect(() => {
    const timer =
      query.data && setTimeout(() => readAhead(), READ_AHEAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, [query.data]);

  return { query, load };
};
