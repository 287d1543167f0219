import { faFileImport, faPlus } from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import VaultGate from '../../components/VaultGate';
import Header from '../../components/common/Header';
import IconButton from '../../components/common/IconButton';
import Screen from '../../components/common/Screen';
import { useCanSplit } from '../../components/split/useCanSplit.js';
import { ROUTES } from '../../constants/routes.js';
import PrayerPanes from './components/PrayerPanes';
import { VIEWS } from './components/ViewSwitch';
import { useCards } from './components/usePrayer.js';

const Pray = ({ route }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canSplit = useCanSplit();
  const cards = useCards();
  const view = VIEWS.find(name => name === route.params?.view) ?? 'cards';
  const isSplit = canSplit && cards?.length !== 0;

  return (
    <VaultGate root title={t('prayer.title')}>
      <Screen
        column={isSplit ? 'page' : 'list'}
        scrolls={false}
        header={
          <Header root title={t('prayer.title')}>
            <IconButton
              icon={faFileImport}
              label={t('prayerImport.title')}
              onPress={() => navigation.navigate(ROUTES.importPrayers)}
            />
            <IconButton
              kind="leaf"
              icon={faPlus}
              label={t('prayer.newCard')}
              onPress={() => navigation.navigate(ROUTES.prayerEditor)}
            />
          </Header>
        }
      >
        {cards && <PrayerPanes cards={cards} view={view} isSplit={isSplit} />}
      </Screen>
    </VaultGate>
  );
};

export default Pray;
