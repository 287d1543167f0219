import { useQuery } from '@tanstack/react-query';
import { useChapterLoader } from './useChapterLoader.js';

/** A chapter's `text` and its `query`, and `load`, which reads and lays out another ahead. */
export const useChapter = ({ chapter, ...source }) => {
  const { queryFor, blocksOf, layOut, load } = useChapterLoader(source);
  const query = useQuery({
    ...queryFor(chapter),
    enabled: Boolean(source.numbering),
  });

  return {
    query,
    text: layOut(chapter, query.data),
    load,
    whenLoaded: (ref, act) => (blocksOf(ref) ? act() : load(ref).then(act)),
  };
};
