import { faMobileScreen } from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import Banner from '../../../components/common/Banner';
import { useSizeLabel } from '../../../components/library/useSizeLabel.js';
import { useInstalledPacks } from '../../../context/useLibrary.js';
import { sumBy } from '../../../rules/lists.js';

const StorageSummary = () => {
  const { t } = useTranslation();
  const sizeLabel = useSizeLabel();
  const installed = Object.values(useInstalledPacks());
  const size = sizeLabel(sumBy(installed, pack => pack.bytes));

  return (
    <Banner
      tone="leaf"
      icon={faMobileScreen}
      title={t('library.storage', { size })}
      text={t('library.storageText')}
    />
  );
};

export default StorageSummary;
