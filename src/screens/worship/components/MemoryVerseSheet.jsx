import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Field from '../../../components/common/Field';
import FormSheet from '../../../components/common/FormSheet';
import Scripture from '../../../components/scripture/Scripture';
import { useApp } from '../../../context/AppContext';
import { useForm } from '../../../context/useForm.js';
import { writeVerses } from '../../../rules/prayer/cardForm.js';
import { verseForm } from '../../../rules/worship/verseForm.js';

const MemoryVerseSheet = ({ value, onClose }) => {
  const { t, i18n } = useTranslation();
  const { worship } = useApp();
  const schema = useMemo(() => verseForm(i18n.language), [i18n.language]);
  const form = useForm({
    schema,
    initialValues: { memoryVerse: writeVerses([value], t) },
    onSubmit: fields => worship.choose(fields).then(onClose),
  });
  const typed = schema.safeParse(form.values).data?.memoryVerse;

  return (
    <FormSheet title={t('worship.parts.verse')} form={form} onClose={onClose}>
      <Field
        label={t('worship.reference')}
        autoCorrect={false}
        selectTextOnFocus
        onSubmitEditing={form.submitForm}
        {...form.field('memoryVerse')}
      />
      {typed && (
        // On a phone, the verse menu's screens would open behind this sheet.
        <View pointerEvents="none">
          <Scripture passage={typed} variant="scripture" />
        </View>
      )}
    </FormSheet>
  );
};

export default MemoryVerseSheet;
