import { faBookOpen } from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import GoneScreen from '../../../components/common/GoneScreen';

const PlanGone = ({ isLoading }) => {
  const { t } = useTranslation();

  return (
    <GoneScreen
      heading={t('plans.title')}
      column="list"
      isLoading={isLoading}
      icon={faBookOpen}
      title={t('plans.goneTitle')}
      text={t('plans.goneText')}
    />
  );
};

export default PlanGone;
