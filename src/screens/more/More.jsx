import {
  faCircleArrowDown,
  faGear,
  faScaleBalanced,
} from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AccountCard from '../../components/AccountCard';
import Header from '../../components/common/Header';
import Row from '../../components/common/Row';
import RowGroup from '../../components/common/RowGroup';
import Screen from '../../components/common/Screen';
import { ROUTES } from '../../constants/routes.js';
import ModuleTiles from './components/ModuleTiles';

const More = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen column="list" header={<Header root title={t('more.title')} />}>
      <AccountCard />
      <ModuleTiles />
      <RowGroup>
        <Row
          icon={faCircleArrowDown}
          label={t('library.title')}
          onPress={() => navigation.navigate(ROUTES.downloads)}
        />
        <Row
          icon={faGear}
          label={t('settings.title')}
          onPress={() => navigation.navigate(ROUTES.settings)}
        />
        <Row
          icon={faScaleBalanced}
          label={t('library.credits')}
          onPress={() => navigation.navigate(ROUTES.credits)}
        />
      </RowGroup>
    </Screen>
  );
};

export default More;
