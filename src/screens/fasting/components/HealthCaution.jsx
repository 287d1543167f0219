import { faHeartPulse } from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import Banner from '../../../components/common/Banner';
import { cautionFor } from '../../../rules/fasting/plans.js';

const HealthCaution = ({ fast }) => {
  const { t } = useTranslation();
  const caution = cautionFor(fast);

  return (
    caution && (
      <Banner
        icon={faHeartPulse}
        title={caution === 'long' ? t('fasting.longCaution') : undefined}
        text={t('fasting.caution')}
      />
    )
  );
};

export default HealthCaution;
