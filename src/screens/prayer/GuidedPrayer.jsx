import { useTranslation } from 'react-i18next';
import VaultGate from '../../components/VaultGate';
import { useToday } from '../../context/useCalendar.js';
import { usePrefs, useRecords } from '../../context/useRecords.js';
import { longestWaiting, nextSession } from '../../rules/prayer/rotation.js';
import Session from './components/Session';

/** Steps through the day's cards, those of `listId`, or `ids` joined by commas. */
const GuidedPrayer = ({ route: { params: { ids, listId } = {} } }) => {
  const { t } = useTranslation();
  const today = useToday();
  const cards = useRecords('prayerCards');
  const prefs = usePrefs('prayerPrefs');

  const choose = () => {
    if (ids) {
      return ids
        .split(',')
        .flatMap(id => cards.find(card => card.id === id) ?? []);
    }
    if (listId) {
      return longestWaiting(cards.filter(card => card.listId === listId));
    }
    return nextSession(cards, today, prefs.cardsPerDay);
  };

  return (
    <VaultGate closes title={t('prayer.guided')}>
      {cards && prefs && <Session cards={cards} choose={choose} />}
    </VaultGate>
  );
};

export default GuidedPrayer;
