import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import VaultGate from '../../components/VaultGate';
import Header from '../../components/common/Header';
import IconButton from '../../components/common/IconButton';
import Screen from '../../components/common/Screen';
import { ROUTES } from '../../constants/routes.js';
import { useLayout } from '../../context/useLayout.js';
import MonthView from './components/MonthView';

const Journal = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const column = useLayout().isWide ? 'page' : 'list';

  return (
    <VaultGate title={t('journal.title')}>
      <Screen
        column={column}
        scrolls={false}
        header={
          <Header title={t('journal.title')}>
            <IconButton
              icon={faMagnifyingGlass}
              label={t('journal.search')}
              onPress={() => navigation.navigate(ROUTES.journalSearch)}
            />
          </Header>
        }
      >
        <MonthView column={column} />
      </Screen>
    </VaultGate>
  );
};

export default Journal;
