import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useApp } from '../../../context/AppContext';
import { useRecords } from '../../../context/useRecords.js';
import { requestsFrom } from '../../../rules/groups/requests.js';
import { sortBy } from '../../../rules/prayer/cardRows.js';

const useSorted = (collection, field) => {
  const { language } = useTranslation().i18n;
  const records = useRecords(collection);
  return useMemo(
    () => records && sortBy(records, field, language),
    [records, field, language],
  );
};

export const useCards = () => useSorted('prayerCards', 'title');

export const useLists = () => useSorted('prayerLists', 'name');

export const useRequestsFrom = card =>
  requestsFrom(
    useStore(useApp().groups, state => state.inbox),
    card.id,
  );
