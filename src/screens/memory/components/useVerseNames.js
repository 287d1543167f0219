import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useApp } from '../../../context/AppContext';
import { useFormat } from '../../../context/useFormat.js';
import { useInstalledPacks } from '../../../context/useLibrary.js';

/** Words the reference of any of these verses, with the numbers that its translation prints. */
export const useVerseNames = verses => {
  const { library } = useApp();
  const format = useFormat();
  const installed = useInstalledPacks();
  const ids = useMemo(
    () =>
      [...new Set(verses.map(verse => verse.translation))].filter(
        id => installed[id],
      ),
    [verses, installed],
  );
  const { data: numberings } = useQuery({
    queryKey: ['numberings', ids],
    queryFn: async () =>
      new Map(
        await Promise.all(
          ids.map(async id => [id, await library.readNumbering(id)]),
        ),
      ),
  });

  return useCallback(
    ({ translation, ref }) =>
      format.ref(numberings?.get(translation)?.toOwn(ref) ?? ref),
    [format, numberings],
  );
};
