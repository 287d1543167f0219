import { useTranslation } from 'react-i18next';
import Button from './Button';

/** Submits a `useForm` form. It says Save unless it is given a `label`. */
const SubmitButton = ({ form, label, busy = false, ...props }) => {
  const { t } = useTranslation();

  return (
    <Button
      label={label ?? t('common.save')}
      busy={busy || form.isSubmitting}
      onPress={form.submitForm}
      {...props}
    />
  );
};

export default SubmitButton;
