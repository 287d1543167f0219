import { faPlus, faSliders } from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Header from '../../components/common/Header';
import IconButton from '../../components/common/IconButton';
import Screen from '../../components/common/Screen';
import { ROUTES } from '../../constants/routes.js';
import { useRecords } from '../../context/useRecords.js';
import NoVerses from './components/NoVerses';
import VersePanes from './components/VersePanes';

const Memorize = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const verses = useRecords('memoryVerses');
  const isEmpty = verses?.length === 0;

  return (
    <Screen
      scrolls={isEmpty}
      header={
        <Header root title={t('memory.title')}>
          <IconButton
            icon={faSliders}
            label={t('memory.settings.title')}
            onPress={() => navigation.navigate(ROUTES.memorySettings)}
          />
          <IconButton
            kind="leaf"
            icon={faPlus}
            label={t('memory.add.title')}
            onPress={() => navigation.navigate(ROUTES.addVerse)}
          />
        </Header>
      }
    >
      {isEmpty ? <NoVerses /> : verses && <VersePanes verses={verses} />}
    </Screen>
  );
};

export default Memorize;
