import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../context/useCalendar.js';
import { usePrefs, useRecords } from '../../../context/useRecords.js';
import { cardsLeftOn } from '../../../rules/prayer/rotation.js';

export const usePrayerStatus = () => {
  const { t } = useTranslation();
  const today = useToday();
  const cards = useRecords('prayerCards');
  const prefs = usePrefs('prayerPrefs');

  return useMemo(() => {
    if (!cards?.length || !prefs) {
      return undefined;
    }
    const count = cardsLeftOn(cards, today, prefs.cardsPerDay).length;
    return count > 0
      ? { detail: t('prayer.cards', { count }) }
      : { detail: t('today.nothingDue'), isNothingDue: true };
  }, [cards, prefs, today, t]);
};
