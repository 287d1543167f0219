import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../context/ToastContext';
import Button from '../common/Button';
import SubmitButton from '../common/SubmitButton';
import CodeField from './CodeField';

/** Takes a mailed code into `form`. Children are the form's other fields. */
const CodeForm = ({ form, submitLabel, onResend, children }) => {
  const { t } = useTranslation();
  const toast = useToast();
  const resend = useMutation({
    mutationFn: onResend,
    onError: toast.error,
    onSuccess: () => {
      form.resetForm({ values: { ...form.values, code: '' } });
      toast.success(t('auth.codeSentAgain'));
    },
  });

  return (
    <>
      <CodeField {...form.field('code')} onSubmitEditing={form.submitForm} />
      {children}
      <SubmitButton form={form} label={submitLabel} className="mt-2" />
      <Button
        kind="quiet"
        label={t('auth.sendAgain')}
        busy={resend.isPending}
        onPress={resend.mutate}
      />
    </>
  );
};

export default CodeForm;
