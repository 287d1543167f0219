import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import SubmitButton from '../../../components/common/SubmitButton';
import { useForm } from '../../../context/useForm.js';
import { emailEntry } from '../../../rules/api/auth.js';
import AuthFrame from './AuthFrame';
import EmailField from './EmailField';
import { useSendsMail } from './useSendsMail.js';

const AskForCode = ({ title, onSubmit }) => {
  const { t } = useTranslation();
  const form = useForm({
    schema: emailEntry,
    initialValues: { email: useRoute().params?.email ?? '' },
    onSubmit,
  });

  if (useSendsMail() === false) {
    return <AuthFrame title={title} text={t('serverErrors.noMail')} />;
  }
  return (
    <AuthFrame title={title} text={t('auth.askText')} error={form.status}>
      <EmailField {...form.field('email')} onSubmitEditing={form.submitForm} />
      <SubmitButton form={form} label={t('auth.sendCode')} className="mt-2" />
    </AuthFrame>
  );
};

export default AskForCode;
