import { useCallback, useEffect, useState } from 'react';
import { useApp } from '../../../context/AppContext';
import {
  useInstalledPacks,
  useReadAhead,
  useReadingTranslation,
} from '../../../context/useLibrary.js';
import { createVerseSearch } from '../../../stores/verseSearch.js';

/** A search that follows the open translation and the `scope`. */
export const useVerseSearch = scope => {
  const { library } = useApp();
  const id = useReadingTranslation();
  const pack = useInstalledPacks()[id];
  const [search] = useState(() => createVerseSearch(library));

  useEffect(() => {
    search.ask({ pack: id && { id, ...pack }, scope });
  }, [search, id, pack, scope]);
  useReadAhead(
    useCallback((packs, signal) => packs.readySearch(id, signal), [id]),
  );
  return search;
};
