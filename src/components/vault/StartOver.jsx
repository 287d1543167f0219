import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useApp } from '../../context/AppContext';
import { useForm } from '../../context/useForm.js';
import Dialog from '../common/Dialog';
import ErrorBanner from '../common/ErrorBanner';
import PasswordField from '../common/PasswordField';

const schema = z.object({
  password: z.string().min(1, 'auth.errors.password'),
});

const StartOver = ({ onClose }) => {
  const { t } = useTranslation();
  const { vault } = useApp();
  const form = useForm({
    schema,
    initialValues: { password: '' },
    onSubmit: ({ password }) => vault.startOver(password),
  });

  return (
    <Dialog
      title={t('vault.startOverTitle')}
      text={t('vault.startOverText')}
      confirmLabel={t('vault.startOver')}
      busy={form.isSubmitting}
      onConfirm={form.submitForm}
      onClose={onClose}
    >
      <PasswordField {...form.field('password')} />
      <ErrorBanner error={form.status} />
    </Dialog>
  );
};

export default StartOver;
