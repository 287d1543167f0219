import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useApp } from '../../context/AppContext';
import { useForm } from '../../context/useForm.js';
import Card from '../common/Card';
import ErrorBanner from '../common/ErrorBanner';
import Field from '../common/Field';
import SubmitButton from '../common/SubmitButton';
import Text from '../common/Text';
import BrowserNotice from './BrowserNotice';

const THREE_LINES = { minHeight: 96 };
const schema = z.object({ code: z.string().trim().min(1, 'errors.required') });

const CodeForm = ({ title, text }) => {
  const { t } = useTranslation();
  const { vault } = useApp();
  const form = useForm({
    schema,
    initialValues: { code: '' },
    onSubmit: ({ code }) => vault.unlock(code),
  });

  return (
    <Card large className="gap-3">
      <Text variant="section" level={2}>
        {title}
      </Text>
      <Text tone="inkSoft">{text}</Text>
      <BrowserNotice />
      <Field
        label={t('vault.recoveryCode')}
        multiline
        blurOnSubmit
        enterKeyHint="done"
        style={THREE_LINES}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        onSubmitEditing={form.submitForm}
        {...form.field('code')}
      />
      <ErrorBanner error={form.status} />
      <SubmitButton form={form} label={t('vault.unlock')} />
    </Card>
  );
};

export default CodeForm;
