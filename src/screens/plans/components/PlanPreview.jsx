import { useTranslation } from 'react-i18next';
import FeatureCard from '../../../components/common/FeatureCard';
import Row from '../../../components/common/Row';
import RowGroup from '../../../components/common/RowGroup';
import Text from '../../../components/common/Text';
import { useFormat } from '../../../context/useFormat.js';
import { describeReadings } from '../../../rules/plans/describeReadings.js';
import { dateOfDay } from '../../../rules/plans/schedule.js';

const DAYS_SHOWN = 5;

/** A shared plan as its link shows it, with the days from index `from` on. */
const PlanPreview = ({
  preview: { plan, ownerName, memberCount },
  from,
  children,
}) => {
  const { t } = useTranslation();
  const format = useFormat();
  const coming = plan.days
    .map((refs, dayIndex) => ({ refs, dayIndex }))
    .filter(day => day.dayIndex >= from && day.refs.length > 0)
    .slice(0, DAYS_SHOWN);

  return (
    <>
      <FeatureCard className="gap-2">
        <Text tone="groveMist">
          {t('plans.join.invitedBy', { name: ownerName })}
        </Text>
        <Text variant="title" tone="white" level={2}>
          {plan.title}
        </Text>
        <Text variant="label" tone="white">
          {t('plans.days', { count: plan.days.length })} ·{' '}
          {t('plans.join.readers', { count: memberCount })}
        </Text>
      </FeatureCard>
      {children}
      <RowGroup title={t('plans.join.comingUp')}>
        {coming.map(({ refs, dayIndex }) => (
          <Row
            key={dayIndex}
            label={describeReadings(refs, t)}
            detail={t('plans.day', { number: dayIndex + 1 })}
            value={format.day(dateOfDay(plan, dayIndex))}
          />
        ))}
      </RowGroup>
    </>
  );
};

export default PlanPreview;
