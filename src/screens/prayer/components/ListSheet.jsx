import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import Button from '../../../components/common/Button';
import Field from '../../../components/common/Field';
import FormSheet from '../../../components/common/FormSheet';
import { useApp } from '../../../context/AppContext';
import { useToast } from '../../../context/ToastContext';
import { useForm } from '../../../context/useForm.js';
import { typedTitle } from '../../../rules/fields.js';

const schema = z.object({ name: typedTitle });

/** Names a new list, or renames or deletes the one that `id` names. */
const ListSheet = ({ id, name = '', onSaved, onClose }) => {
  const { t } = useTranslation();
  const toast = useToast();
  const { prayer } = useApp();
  const form = useForm({
    schema,
    initialValues: { name },
    onSubmit: async values => {
      const list = await prayer.saveList({ id, ...values });
      onClose();
      onSaved?.(list.id);
    },
  });

  const remove = async () => {
    onClose();
    toast.undoable(t('prayer.listDeleted'), await prayer.removeList(id));
  };

  return (
    <FormSheet
      title={t(id ? 'prayer.editList' : 'prayer.newList')}
      form={form}
      onClose={onClose}
    >
      <Field
        label={t('prayer.listName')}
        autoFocus={!id}
        onSubmitEditing={form.submitForm}
        {...form.field('name')}
      />
      {id && (
        <Button
          kind="quietAlarm"
          label={t('prayer.deleteList')}
          onPress={() => remove().catch(toast.error)}
        />
      )}
    </FormSheet>
  );
};

export default ListSheet;
