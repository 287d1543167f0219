import { useTranslation } from 'react-i18next';
import Button from '../../../components/common/Button';
import ErrorBanner from '../../../components/common/ErrorBanner';
import Field from '../../../components/common/Field';
import Sheet from '../../../components/common/Sheet';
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
    <Sheet
      title={t('plans.detail.rename')}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={form.submitForm} />}
    >
      <ErrorBanner error={form.status} />
      <Field
        label={t('plans.start.name')}
        onSubmitEditing={form.submitForm}
        {...form.field('title')}
      />
    </Sheet>
  );
};

export default RenameSheet;
