import { useTranslation } from 'react-i18next';
import FormSheet from '../../../components/common/FormSheet';
import PasswordField from '../../../components/common/PasswordField';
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
    <FormSheet
      title={t('account.password.change')}
      form={form}
      action={t('auth.setPassword')}
      onClose={onClose}
    >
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
    </FormSheet>
  );
};

export default PasswordSheet;
