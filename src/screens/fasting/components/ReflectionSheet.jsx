import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Field from '../../../components/common/Field';
import FormSheet from '../../../components/common/FormSheet';
import Text from '../../../components/common/Text';
import { useApp } from '../../../context/AppContext';
import { useDraft } from '../../../context/useDraft.js';
import { useForm } from '../../../context/useForm.js';
import { reflectionForm } from '../../../rules/fasting/plans.js';

/** Finishes a fast with a reflection, or edits the reflection of a finished one. */
const ReflectionSheet = ({ record, onClose }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fasting } = useApp();
  const form = useForm({
    schema: reflectionForm,
    initialValues: { reflection: record.reflection },
    onSubmit: async ({ reflection }) => {
      const { id } = await (record.endedAt
        ? fasting.save({ reflection }, draft.opened())
        : fasting.finish(record, reflection));
      await draft.discard();
      onClose();
      // A weekly fast has moved on, so show the week that was kept.
      navigation.setParams({ id });
    },
  });
  const draft = useDraft(`reflection/${record.id}`, form, record);

  return (
    <FormSheet
      title={t('fasting.reflection')}
      form={form}
      action={t(record.endedAt ? 'common.save' : 'fasting.end')}
      onClose={onClose}
    >
      <Text tone="inkSoft">{t('fasting.reflectionHint')}</Text>
      <Field
        hideLabel
        multiline
        label={t('fasting.reflection')}
        {...form.field('reflection')}
      />
    </FormSheet>
  );
};

export default ReflectionSheet;
