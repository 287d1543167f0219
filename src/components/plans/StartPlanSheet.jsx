import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { minutesFor } from '../../rules/plans/balance.js';
import { startForm } from '../../rules/plans/planForms.js';
import Button from '../common/Button';
import ErrorBanner from '../common/ErrorBanner';
import Field from '../common/Field';
import Sheet from '../common/Sheet';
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
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button
          label={t('plans.start.submit')}
          busy={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      <ErrorBanner error={form.status} />
      {children}
      <Field label={t('plans.start.name')} {...form.field('title')} />
      <ScheduleFields form={form} dayCount={days.length} minutes={minutes} />
    </Sheet>
  );
};

export default StartPlanSheet;
