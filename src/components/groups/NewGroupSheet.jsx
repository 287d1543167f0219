import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useApp } from '../../context/AppContext';
import { useForm } from '../../context/useForm.js';
import { typedTitle } from '../../rules/fields.js';
import ChipGroup from '../common/ChipGroup';
import Field from '../common/Field';
import FormSheet from '../common/FormSheet';

const schema = z.object({ name: typedTitle, isPair: z.boolean() });

const NewGroupSheet = ({ onCreated, onClose }) => {
  const { t } = useTranslation();
  const { groups } = useApp();
  const form = useForm({
    schema,
    initialValues: { name: '', isPair: true },
    onSubmit: async values => {
      const id = await groups.create(values);
      onClose();
      onCreated(id);
    },
  });
  const { isPair } = form.values;

  return (
    <FormSheet
      title={t('groups.add')}
      form={form}
      action={t('groups.create')}
      onClose={onClose}
    >
      <ChipGroup
        label={t('groups.kind')}
        options={[
          { value: true, label: t('groups.friend') },
          { value: false, label: t('groups.group') },
        ]}
        value={isPair}
        onChange={value => form.setFieldValue('isPair', value)}
      />
      <Field
        label={t(isPair ? 'groups.friendName' : 'groups.groupName')}
        onSubmitEditing={form.submitForm}
        {...form.field('name')}
      />
    </FormSheet>
  );
};

export default NewGroupSheet;
