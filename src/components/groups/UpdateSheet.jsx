import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useApp } from '../../context/AppContext';
import { useDraft } from '../../context/useDraft.js';
import { useForm } from '../../context/useForm.js';
import { sharedText } from '../../rules/groups/requests.js';
import Field from '../common/Field';
import FormSheet from '../common/FormSheet';
import SwitchRow from '../common/SwitchRow';

const schema = z.object({
  text: sharedText.min(1, 'errors.required'),
  isAnswer: z.boolean(),
});

const UpdateSheet = ({ request, onClose }) => {
  const { t } = useTranslation();
  const { groups } = useApp();
  const form = useForm({
    schema,
    initialValues: { text: '', isAnswer: false },
    onSubmit: async update => {
      await groups.postUpdate(request.id, update);
      await draft.discard();
      onClose();
    },
  });
  const draft = useDraft(`update/${request.id}`, form);

  return (
    <FormSheet
      title={t('groups.postUpdate')}
      form={form}
      action={t('groups.post')}
      onClose={onClose}
    >
      <Field label={t('groups.updateText')} multiline {...form.field('text')} />
      <SwitchRow
        label={t('groups.isAnswer')}
        isOn={form.values.isAnswer}
        onChange={isOn => form.setFieldValue('isAnswer', isOn)}
      />
    </FormSheet>
  );
};

export default UpdateSheet;
