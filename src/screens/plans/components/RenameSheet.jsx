import { useTranslation } from 'react-i18next';
import Field from '../../../components/common/Field';
import FormSheet from '../../../components/common/FormSheet';
import { useApp } from '../../../context/AppContext';
import { useForm } from '../../../context/useForm.js';
import { typedTitle } from '../../../rules/fields.js';
import * as z from 'zod';

const schema = z.object({ title: typedTitle });

const RenameSheet = ({ plan, onClose }) => {
  const { t } = useTranslation();
  const { plans } = useApp();
  const form = useForm({
    schema,
    initialValues: { title: plan.title },
    onSubmit: values => plans.change(plan.id, values).then(onClose),
  });

  return (
    <FormSheet title={t('plans.detail.rename')} form={form} onClose={onClose}>
      <Field
        label={t('plans.start.name')}
        onSubmitEditing={form.submitForm}
        {...form.field('title')}
      />
    </FormSheet>
  );
};

export default RenameSheet;
