import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Field from '../../components/common/Field';
import FormScreen from '../../components/common/FormScreen';
import Header from '../../components/common/Header';
import { useToast } from '../../context/ToastContext';
import { useDraft } from '../../context/useDraft.js';
import { useForm } from '../../context/useForm.js';
import { importPlanInAnyLanguage } from '../../rules/plans/import/importPlan.js';
import ImportPreview from './components/ImportPreview';
import ImportSources from './components/ImportSources';
import * as z from 'zod';

const schema = z.object({ text: z.string() });

/** Takes a plan's text, then shows what was found in it. */
const ImportPlan = () => {
  const { t, i18n } = useTranslation();
  const toast = useToast();
  const [found, setFound] = useState(null);
  const find = text => setFound(importPlanInAnyLanguage(text, i18n.language));
  const form = useForm({
    schema,
    initialValues: { text: '' },
    onSubmit: ({ text }) => find(text),
  });
  const draft = useDraft('importPlan', form);

  const show = text => {
    find(text);
    return form.setFieldValue('text', text);
  };

  // A second photo may be a better try, or the plan's next page.
  const take = text => {
    const earlier = form.values.text.trim();
    show(text);
    if (earlier) {
      const keepBoth = async () => show(`${earlier}\n${text}`);
      toast.show({
        kind: 'info',
        text: t('plans.import.replaced'),
        action: {
          label: t('plans.import.keepBoth'),
          onPress: () => keepBoth().catch(toast.error),
        },
      });
    }
  };

  if (found) {
    return (
      <ImportPreview
        found={found}
        onChange={setFound}
        onEditText={() => setFound(null)}
        onStarted={draft.discard}
      />
    );
  }
  return (
    <FormScreen
      form={form}
      header={<Header title={t('plans.import.title')} />}
      action={t('plans.import.find')}
      disabled={!form.values.text.trim()}
    >
      <Field
        multiline
        label={t('plans.import.text')}
        placeholder={t('plans.import.example')}
        autoCorrect={false}
        numberOfLines={10}
        {...form.field('text')}
      />
      <ImportSources onText={take} />
    </FormScreen>
  );
};

export default ImportPlan;
