import { useTranslation } from 'react-i18next';
import Button from '../../../components/common/Button';
import Field from '../../../components/common/Field';
import Sheet from '../../../components/common/Sheet';
import { useForm } from '../../../context/useForm.js';
import { typedText } from '../../../rules/fields.js';
import { describeReadings } from '../../../rules/plans/describeReadings.js';
import { importPlanInAnyLanguage } from '../../../rules/plans/import/importPlan.js';
import * as z from 'zod';

const readingsIn = language =>
  z.object({
    readings: typedText
      .transform(text => importPlanInAnyLanguage(text, language))
      .refine(
        ({ days, unmatched }) => days.length > 0 && unmatched.length === 0,
        'plans.errors.readings',
      ),
  });

const DayEditor = ({ day, onSave, onClose }) => {
  const { t, i18n } = useTranslation();
  const save = refs => {
    onSave(refs);
    onClose();
  };
  const form = useForm({
    schema: readingsIn(i18n.language),
    initialValues: { readings: describeReadings(day.refs, t) },
    onSubmit: ({ readings }) => save(readings.days.flat()),
  });

  return (
    <Sheet
      title={t('plans.day', { number: day.dayIndex + 1 })}
      onClose={onClose}
      footer={
        <>
          <Button label={t('common.save')} onPress={form.submitForm} />
          <Button
            kind="quietAlarm"
            label={t('plans.import.removeDay')}
            onPress={() => save([])}
          />
        </>
      }
    >
      <Field
        label={t('plans.import.readings')}
        autoCorrect={false}
        onSubmitEditing={form.submitForm}
        {...form.field('readings')}
      />
    </Sheet>
  );
};

export default DayEditor;
