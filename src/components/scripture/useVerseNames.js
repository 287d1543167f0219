import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useApp } from '../../context/AppContext';
import { useFormat } from '../../context/useFormat.js';
import {
  useInstalledPacks,
  useReadingTranslation,
} from '../../context/useLibrary.js';
import { ownRefOf, readNumberings } from '../../rules/memory/ownNumbers.js';

/** Words the reference of any verse in these verses' translations, with the numbers printed there. */
export const useVerseNames = verses => {
  const { library } = useApp();
  const format = useFormat();
  const installed = useInstalledPacks();
  const ids = useMemo(
    () => [...new Set(verses.map(verse => verse.translation))],
    [verses],
  );
  const { data: numberings } = useQuery({
    queryKey: ['numberings', ids, ids.map(id => installed[id]?.version)],
    queryFn: () => readNumberings(library, ids),
    staleTime: Infinity,
  });

  return useCallback(
    verse => format.ref(ownRefOf(verse, numberings)),
    [format, numberings],
  );
};

/** Words an English reference with the numbers of the translation being read. */
export const usePassageNames = () => {
  const translation = useReadingTranslation();
  const nameOf = useVerseNames([{ translation }]);
  return useCallback(
    ref => nameOf({ translation, ref }),
    [nameOf, translation],
  );
};
