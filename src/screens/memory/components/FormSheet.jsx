import { useTranslation } from 'react-i18next';
import Button from '../../../components/common/Button';
import ErrorBanner from '../../../components/common/ErrorBanner';
import Sheet from '../../../components/common/Sheet';

const FormSheet = ({ form, children, ...props }) => {
  const { t } = useTranslation();

  return (
    <Sheet
      footer={
        <Button
          label={t('common.save')}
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
