import { useTranslation } from 'react-i18next';
import CodeForm from '../../../components/account/CodeForm';
import ErrorBanner from '../../../components/common/ErrorBanner';
import Sheet from '../../../components/common/Sheet';
import Text from '../../../components/common/Text';
import { useApp } from '../../../context/AppContext';
import { useForm } from '../../../context/useForm.js';
import { codeEntry } from '../../../rules/api/auth.js';

const ConfirmSheet = ({ onConfirmed, onClose }) => {
  const { t } = useTranslation();
  const { profile, user } = useApp();
  const form = useForm({
    schema: codeEntry,
    initialValues: { code: '' },
    onSubmit: values => profile.confirmAddress(values).then(onConfirmed),
  });

  return (
    <Sheet title={t('auth.codeTitle')} onClose={onClose}>
      <Text tone="inkSoft">{t('auth.codeText', { email: user.email })}</Text>
      <ErrorBanner error={form.status} />
      <CodeForm
        form={form}
        submitLabel={t('account.confirm.action')}
        onResend={profile.sendCode}
      />
    </Sheet>
  );
};

export default ConfirmSheet;
