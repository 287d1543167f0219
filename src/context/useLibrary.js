import { useQueries, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { pickTranslation } from '../rules/bible/translations.js';
import { useApp } from './AppContext';
import { usePrefs } from './useRecords.js';

/** The installed packs' entries, by id. */
export const useInstalledPacks = () =>
  useStore(useApp().library, state => state.installed);

/** The id of the translation that the user reads in; undefined while loading. */
export const useReadingTranslation = () => {
  const installed = useInstalledPacks();
  const prefs = usePrefs('readerPrefs');
  const { i18n } = useTranslation();
  return prefs && pickTranslation(installed, prefs.translation, i18n.language);
};

const useQueryMaker = packId => {
  const { library } = useApp();
  const version = useInstalledPacks()[packId]?.version;
  return (key, read) => ({
    queryKey: ['pack', packId, version, ...key],
    queryFn: () => read(library),
    enabled: Boolean(packId),
    staleTime: Infinity,
  });
};

/** Reads from a pack with `read(library)`, and again when that pack is updated. */
export const usePackQuery = (packId, key, read, options) =>
  useQuery({ ...useQueryMaker(packId)(key, read), ...options });

export const usePassages = (translation, refs = []) => {
  const makeQuery = useQueryMaker(translation);
  return useQueries({
    queries: refs.map(ref =>
      makeQuery(['passage', ref], library =>
        library.readPassage(translation, ref),
      ),
    ),
  });
};

export const usePassage = (translation, ref) =>
  usePassages(translation, [ref])[0];

/** Calls `ready(library, signal)`, and aborts the signal when `ready` changes or the screen goes. */
export const useReadAhead = ready => {
  const { library } = useApp();
  useEffect(() => {
    const wanted = new AbortController();
    // What fails here fails again in the read itself, which reports it.
    ready(library, wanted.signal)?.catch(() => {});
    return () => wanted.abort();
  }, [library, ready]);
};
