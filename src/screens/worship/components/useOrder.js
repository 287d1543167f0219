import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useApp } from '../../../context/AppContext';
import { useToday } from '../../../context/useCalendar.js';
import { useInstalledPacks } from '../../../context/useLibrary.js';
import { prepareOrder } from '../../../rules/worship/order.js';

/** The query for the next order of worship, which follows the place and the installed packs. */
export const useOrder = prefs => {
  const { library } = useApp();
  const { language } = useTranslation().i18n;
  const today = useToday();
  const versions = Object.values(useInstalledPacks()).map(pack => pack.version);

  return useQuery({
    queryKey: ['worship', prefs, language, today, versions],
    queryFn: () => prepareOrder(library, prefs, language, today),
    enabled: Boolean(prefs),
    staleTime: Infinity,
    placeholderData: keepPreviousData,
  });
};
