import { useTranslation } from 'react-i18next';
import Field from '../../../components/common/Field';
import FormSheet from '../../../components/common/FormSheet';
import { useApp } from '../../../context/AppContext';
import { useDraft } from '../../../context/useDraft.js';
import { useForm } from '../../../context/useForm.js';
import { wordingForm } from '../../../rules/memory/forms.js';

const WordingSheet = ({ verse, onClose }) => {
  const { t } = useTranslation();
  const { memory } = useApp();
  const form = useForm({
    schema: wordingForm,
    initialValues: { text: verse.text },
    onSubmit: async ({ text }) => {
      await memory.reword(draft.opened(), text);
      await draft.discard();
      onClose();
    },
  });
  const draft = useDraft(`memoryVerse/${verse.id}`, form, verse);

  return (
    <FormSheet title={t('memory.wording.edit')} form={form} onClose={onClose}>
      <Field
        label={t('memory.wording.label')}
        hint={t('memory.wording.hint')}
        multiline
        {...form.field('text')}
      />
    </FormSheet>
  );
};

export default WordingSheet;
