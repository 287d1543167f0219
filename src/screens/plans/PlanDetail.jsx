import {
  faClockRotateLeft,
  faShareNodes,
} from '@fortawesome/free-solid-svg-icons';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/common/Banner';
import Button from '../../components/common/Button';
import Header from '../../components/common/Header';
import IconButton from '../../components/common/IconButton';
import Screen from '../../components/common/Screen';
import { usePortion } from '../../context/usePlans.js';
import CatchUpSheet from './components/CatchUpSheet';
import Members from './components/Members';
import PlanActions from './components/PlanActions';
import PlanGone from './components/PlanGone';
import PlanSummary from './components/PlanSummary';
import PlanWeek from './components/PlanWeek';
import ShareSheet from './components/ShareSheet';

const PlanDetail = ({ route: { params } }) => {
  const { t } = useTranslation();
  const portion = usePortion(params.id);
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);

  if (!portion?.total) {
    return <PlanGone isLoading={portion !== null} />;
  }
  const { plan, missed } = portion;

  return (
    <Screen
      column="list"
      header={
        <Header>
          {plan.role !== 'member' && !plan.finishedOn && (
            <IconButton
              icon={faShareNodes}
              label={t('common.share')}
              onPress={() => setSheet('share')}
            />
          )}
        </Header>
      }
    >
      <PlanSummary portion={portion} />
      {missed.length > 0 && (
        <Banner
          icon={faClockRotateLeft}
          text={t('plans.catchUp.waiting', { count: missed.length })}
          action={
            <Button
              compact
              kind="amber"
              label={t('plans.catchUp.title')}
              onPress={() => setSheet('catchUp')}
            />
          }
        />
      )}
      <PlanWeek portion={portion} />
      {plan.role && <Members portion={portion} />}
      <PlanActions portion={portion} />
      {sheet === 'share' && <ShareSheet plan={plan} onClose={close} />}
      {sheet === 'catchUp' && missed.length > 0 && (
        <CatchUpSheet portion={portion} onClose={close} />
      )}
    </Screen>
  );
};

export default PlanDetail;
