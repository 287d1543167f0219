import { faKey, faList, faPlus } from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import VaultGate from '../../components/VaultGate';
import Header from '../../components/common/Header';
import Row from '../../components/common/Row';
import RowGroup from '../../components/common/RowGroup';
import Screen from '../../components/common/Screen';
import StepperRow from '../../components/common/StepperRow';
import { ROUTES } from '../../constants/routes.js';
import { useApp } from '../../context/AppContext';
import { useToast } from '../../context/ToastContext';
import { usePrefs, useRecords } from '../../context/useRecords.js';
import { daysPerRound } from '../../rules/prayer/rotation.js';
import ListSheet from './components/ListSheet';
import { useLists } from './components/usePrayer.js';

const MOST_CARDS_PER_DAY = 50;

const PrayerSettings = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const { prayer } = useApp();
  const prefs = usePrefs('prayerPrefs');
  const cards = useRecords('prayerCards') ?? [];
  const lists = useLists();
  const [edited, setEdited] = useState(null);
  const countIn = listId =>
    cards.filter(card => card.listId === listId && card.status === 'active')
      .length;

  return (
    <VaultGate title={t('prayer.settings')}>
      <Screen column="list" header={<Header title={t('prayer.settings')} />}>
        {prefs && (
          <RowGroup title={t('prayer.guided')}>
            <StepperRow
              label={t('prayer.cardsPerDay')}
              detail={t('prayer.round', {
                count: daysPerRound(cards, prefs.cardsPerDay),
              })}
              value={prefs.cardsPerDay}
              min={1}
              max={MOST_CARDS_PER_DAY}
              onChange={count =>
                prayer.setCardsPerDay(count).catch(toast.error)
              }
            />
          </RowGroup>
        )}
        <RowGroup title={t('prayer.lists')}>
          {lists?.map(({ id, name }) => (
            <Row
              key={id}
              icon={faList}
              label={name}
              value={t('prayer.cards', { count: countIn(id) })}
              onPress={() => setEdited({ id, name })}
            />
          ))}
          <Row
            icon={faPlus}
            tone="leaf"
            label={t('prayer.newList')}
            onPress={() => setEdited({})}
          />
        </RowGroup>
        <RowGroup title={t('vault.encrypted')}>
          <Row
            icon={faKey}
            label={t('vault.recoveryCode')}
            onPress={() => navigation.navigate(ROUTES.recoveryCode)}
          />
        </RowGroup>
        {edited && <ListSheet {...edited} onClose={() => setEdited(null)} />}
      </Screen>
    </VaultGate>
  );
};

export default PrayerSettings;
