import { useTranslation } from 'react-i18next';
import Button from './Button';
import ErrorBanner from './ErrorBanner';
import Sheet from './Sheet';

/** A sheet round the fields of a `useForm` form. Its button says `action`, or Save. */
const FormSheet = ({ form, action, children, ...props }) => {
  const { t } = useTranslation();

  return (
    <Sheet
      footer={
        <Button
          label={action ?? t('common.save')}
          busy={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
      {...props}
    >
      <ErrorBanner error={form.status} />
      {children}
    </Sheet>
  );
};

export default FormSheet;
