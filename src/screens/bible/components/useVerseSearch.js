import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useApp } from '../../../context/AppContext';
import {
  useInstalledPacks,
  useReadAhead,
  useReadingTranslation,
} from '../../../context/useLibrary.js';
import { booksIn } from '../../../rules/search/scopes.js';

// The first page only has to fill the screen, and each verse may cost a chapter's read.
const FIRST_PAGE = 8;
const LATER_PAGES = 30;
const KEEP_MS = 10000;

const readPage = async (library, { id, language }, { text, scope, start }) => {
  const searching = library.search(id, text, { isTyping: true });
  const [everywhere, { count, clauses, keys, groups }, numbering] =
    await Promise.all([
      searching,
      scope === 'wholeBible'
        ? searching
        : library.search(id, text, { isTyping: true, within: booksIn(scope) }),
      library.readNumbering(id),
    ]);
  const end = start + (start === 0 ? FIRST_PAGE : LATER_PAGES);
  const refs = keys(end).slice(start);
  const texts = await library.readTexts(id, refs);
  const counts = Object.fromEntries(
    [...everywhere.groups, ...groups].map(each => [each.group, each.count]),
  );
  return {
    summary: {
      name: [id, scope, text].join(),
      text,
      count,
      counts,
      clauses,
      language,
    },
    verses: refs.map(ref => ({
      ref,
      passage: numbering.toEnglish(ref),
      text: texts.get(ref),
    })),
    next: end < count ? end : null,
  };
};

/** Searches the open translation as the user types. `found` has the verses read so far, and counts by book. */
export const useVerseSearch = (text, scope) => {
  const { library } = useApp();
  const id = useReadingTranslation();
  const pack = useInstalledPacks()[id] ?? { id };
  const { data, error, refetch, fetchNextPage } = useInfiniteQuery({
    queryKey: ['pack', id, pack.version, 'search', text, scope],
    queryFn: ({ pageParam }) =>
      readPage(library, pack, { text, scope, start: pageParam }),
    enabled: Boolean(id),
    initialPageParam: 0,
    getNextPageParam: page => page.next,
    placeholderData: keepPreviousData,
    structuralSharing: false,
    staleTime: Infinity,
    gcTime: KEEP_MS,
  });

  useReadAhead(
    useCallback((packs, signal) => packs.readySearch(id, signal), [id]),
  );

  const found = useMemo(
    () =>
      data && {
        ...data.pages[0].summary,
        verses: data.pages.flatMap(page => page.verses),
      },
    [data],
  );
  return {
    found: found?.clauses.length > 0 ? found : undefined,
    error,
    refetch,
    fetchNextPage,
  };
};
