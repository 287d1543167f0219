import { useTranslation } from 'react-i18next';
import Button from '../../../components/common/Button';
import ErrorBanner from '../../../components/common/ErrorBanner';
import PasswordField from '../../../components/common/PasswordField';
import Sheet from '../../../components/common/Sheet';
import { useApp } from '../../../context/AppContext';
import { useToast } from '../../../context/ToastContext';
import { useForm } from '../../../context/useForm.js';
import { passwordChange } from '../../../rules/api/auth.js';

const PasswordSheet = ({ onClose }) => {
  const { t } = useTranslation();
  const toast = useToast();
  const { profile } = useApp();
  const form = useForm({
    schema: passwordChange,
    initialValues: { password: '', newPassword: '' },
    onSubmit: async values => {
      await profile.changePassword(values);
      toast.success(t('account.password.changed'));
      onClose();
    },
  });

  return (
    <Sheet
      title={t('account.password.change')}
      onClose={onClose}
      footer={
        <Button
          label={t('auth.setPassword')}
          busy={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      <ErrorBanner error={form.status} />
      <PasswordField
        label={t('account.password.current')}
        {...form.field('password')}
      />
      <PasswordField
        isNew
        label={t('auth.newPassword')}
        hint={t('account.password.hint')}
        {...form.field('newPassword')}
        onSubmitEditing={form.submitForm}
      />
    </Sheet>
  );
};

export default PasswordSheet;
