import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { minutesFor } from '../../rules/plans/balance.js';
import { startForm } from '../../rules/plans/planForms.js';
import Field from '../common/Field';
import FormSheet from '../common/FormSheet';
import ScheduleFields from './ScheduleFields';
import { usePlanForm } from './usePlanForm.js';

/** Names and schedules `plan`, `{type, days}`, and starts it. Its children go first. */
const StartPlanSheet = ({ title, plan, onStarted, onClose, children }) => {
  const { t } = useTranslation();
  const { type, days } = plan;
  const form = usePlanForm({
    schema: startForm(days.length),
    initialValues: { title },
    makePlan: () => ({ type, days }),
    onStarted: () => {
      onClose();
      return onStarted?.();
    },
  });
  const minutes = useMemo(
    () => type !== 'creed' && minutesFor(days.flat(), days.length),
    [type, days],
  );

  return (
    <FormSheet
      title={title}
      form={form}
      action={t('plans.start.submit')}
      onClose={onClose}
    >
      {children}
      <Field label={t('plans.start.name')} {...form.field('title')} />
      <ScheduleFields form={form} dayCount={days.length} minutes={minutes} />
    </FormSheet>
  );
};

export default StartPlanSheet;
