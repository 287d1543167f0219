import { faBookOpen } from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../../components/common/EmptyState';
import Header from '../../../components/common/Header';
import Screen from '../../../components/common/Screen';
import Skeleton from '../../../components/common/Skeleton';

/** Stands in for a plan's screen while it loads, or when there is no such plan. */
const PlanGone = ({ isLoading }) => {
  const { t } = useTranslation();

  return (
    <Screen column="list" header={<Header />}>
      {isLoading ? (
        <Skeleton />
      ) : (
        <EmptyState
          icon={faBookOpen}
          title={t('plans.goneTitle')}
          text={t('plans.goneText')}
        />
      )}
    </Screen>
  );
};

export default PlanGone;
