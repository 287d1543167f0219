import {
  faFileExport,
  faFileImport,
  faLock,
} from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import Banner from '../../components/common/Banner';
import Button from '../../components/common/Button';
import Header from '../../components/common/Header';
import Screen from '../../components/common/Screen';
import { LIMITS } from '../../constants/limits.js';
import { ROUTES } from '../../constants/routes.js';
import { useApp } from '../../context/AppContext';
import { pickFile } from '../../device/pickFile';
import { shareFile } from '../../device/share';
import DeleteAccount from './components/DeleteAccount';
import TransferCard from './components/TransferCard';

const YourData = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { archive, vault } = useApp();
  const isLocked = useStore(vault, state => state.status === 'locked');

  const exportAll = async () => {
    const { file, ...outcome } = await archive.exportAll();
    await shareFile(file);
    return outcome;
  };

  const restore = async () => {
    const file = await pickFile(LIMITS.exportBytes);
    return file && archive.restore(file.bytes);
  };

  const unlock = (
    <Button
      compact
      kind="amber"
      label={t('account.data.unlock')}
      onPress={() => navigation.navigate(ROUTES.recoveryCode)}
    />
  );

  return (
    <Screen column="list" header={<Header title={t('account.data.title')} />}>
      {isLocked && (
        <Banner
          icon={faLock}
          text={t('account.data.vaultLocked')}
          action={unlock}
        />
      )}
      <TransferCard
        name="export"
        icon={faFileExport}
        kind="main"
        run={exportAll}
      />
      <TransferCard
        name="restore"
        icon={faFileImport}
        kind="secondary"
        run={restore}
        unlock={unlock}
      />
      <DeleteAccount />
    </Screen>
  );
};

export default YourData;
