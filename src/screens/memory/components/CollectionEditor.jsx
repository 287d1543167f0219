import { useTranslation } from 'react-i18next';
import Button from '../../../components/common/Button';
import Field from '../../../components/common/Field';
import FormSheet from '../../../components/common/FormSheet';
import { useApp } from '../../../context/AppContext';
import { useToast } from '../../../context/ToastContext';
import { useForm } from '../../../context/useForm.js';
import { collectionForm } from '../../../rules/memory/forms.js';

const CollectionEditor = ({ name, onRename, onClose }) => {
  const { t } = useTranslation();
  const toast = useToast();
  const { memory } = useApp();
  const form = useForm({
    schema: collectionForm,
    initialValues: { name },
    onSubmit: async values => {
      await memory.renameCollection(name, values.name);
      onRename(values.name);
      onClose();
    },
  });

  const remove = () =>
    memory
      .renameCollection(name, null)
      .then(
        undo => toast.undoable(t('memory.collections.removed'), undo),
        toast.error,
      );

  return (
    <FormSheet
      title={t('memory.collections.edit')}
      form={form}
      onClose={onClose}
    >
      <Field
        label={t('memory.collections.name')}
        onSubmitEditing={form.submitForm}
        {...form.field('name')}
      />
      <Button
        kind="quietAlarm"
        label={t('memory.collections.remove')}
        onPress={remove}
      />
    </FormSheet>
  );
};

export default CollectionEditor;
