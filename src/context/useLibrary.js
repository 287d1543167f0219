import { useQuery } from '@tanstack/react-query';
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

/** Reads from a pack with `read(library)`, and again when that pack is updated. */
export const usePackQuery = (packId, key, read, options) => {
  const { library } = useApp();
  const version = useInstalledPacks()[packId]?.version;
  return useQuery({
    queryKey: ['pack', packId, version, ...key],
    queryFn: () => read(library),
    enabled: Boolean(packId),
    staleTime: Infinity,
    ...options,
  });
};

export const usePassage = (translation, ref) =>
  usePackQuery(translation, ['passage', ref], library =>
    library.readPassage(translation, ref),
  );
