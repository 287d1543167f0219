import { useCallback, useEffect, useState } from 'react';
import { useApp } from '../../../context/AppContext';
import {
  useInstalledPacks,
  useReadAhead,
  useReadingTranslation,
} from '../../../context/useLibrary.js';
import { createBibleSearch } from '../../../stores/bibleSearch.js';

/** A search that follows the open translation and the `scope`. */
export const useVerseSearch = scope => {
  const { library } = useApp();
  const id = useReadingTranslation();
  const pack = useInstalledPacks()[id];
  const [search] = useState(() => createBibleSearch(library));

  useEffect(() => {
    search.ask({ pack: id && { id, ...pack }, scope });
  }, [search, id, pack, scope]);
  useReadAhead(
    useCallback((packs, signal) => packs.readySearch(id, signal), [id]),
  );
  return search;
};
