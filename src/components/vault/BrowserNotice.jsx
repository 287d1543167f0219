import { faGlobe } from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import { isServedByServer } from '../../device/sodium';
import Banner from '../common/Banner';

const BrowserNotice = () => {
  const { t } = useTranslation();
  return (
    isServedByServer && (
      <Banner icon={faGlobe} text={t('vault.browserNotice')} />
    )
  );
};

export default BrowserNotice;
