import { faPlus, faRadio } from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import Header from '../../components/common/Header';
import Screen from '../../components/common/Screen';
import Skeleton from '../../components/common/Skeleton';
import PlayerPill from '../../components/listening/PlayerPill';
import { ROUTES } from '../../constants/routes.js';
import {
  useNarrations,
  usePlayer,
  useWarmPlayer,
} from '../../context/usePlayer.js';
import { usePrefs, useRecords } from '../../context/useRecords.js';
import { isActive } from '../../stores/player.js';
import RadioSetup from './components/RadioSetup';

const VerseRadio = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const verses = useRecords('memoryVerses');
  const prefs = usePrefs('radioPrefs');
  const narrations = useNarrations();
  const isOn = usePlayer(isActive);
  const isLoaded = Boolean(verses && prefs && narrations);
  useWarmPlayer();

  return (
    <Screen
      column="list"
      header={<Header title={t('listening.radio.title')} />}
      footer={isOn && <PlayerPill />}
    >
      {!isLoaded && <Skeleton />}
      {isLoaded && verses.length > 0 && (
        <RadioSetup verses={verses} prefs={prefs} narrations={narrations} />
      )}
      {isLoaded && verses.length === 0 && (
        <EmptyState
          icon={faRadio}
          title={t('listening.radio.emptyTitle')}
          text={t('listening.radio.emptyText')}
        >
          <Button
            icon={faPlus}
            label={t('listening.radio.addVerse')}
            onPress={() => navigation.navigate(ROUTES.addVerse)}
          />
        </EmptyState>
      )}
    </Screen>
  );
};

export default VerseRadio;
