import {
  faBoxArchive,
  faKey,
  faLock,
  faMobileScreen,
} from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Row from '../../../components/common/Row';
import RowGroup from '../../../components/common/RowGroup';
import { ROUTES } from '../../../constants/routes.js';
import PasswordSheet from './PasswordSheet';

const AccountRows = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isChanging, setIsChanging] = useState(false);

  return (
    <>
      <RowGroup title={t('account.title')}>
        <Row
          icon={faLock}
          label={t('account.password.change')}
          onPress={() => setIsChanging(true)}
        />
        <Row
          icon={faKey}
          label={t('vault.recoveryCode')}
          onPress={() => navigation.navigate(ROUTES.recoveryCode)}
        />
        <Row
          icon={faMobileScreen}
          label={t('account.devices.title')}
          onPress={() => navigation.navigate(ROUTES.devices)}
        />
        <Row
          icon={faBoxArchive}
          label={t('account.data.title')}
          detail={t('account.data.summary')}
          onPress={() => navigation.navigate(ROUTES.yourData)}
        />
      </RowGroup>
      {isChanging && <PasswordSheet onClose={() => setIsChanging(false)} />}
    </>
  );
};

export default AccountRows;
