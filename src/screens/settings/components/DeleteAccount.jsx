import { faTrash } from '@fortawesome/free-solid-svg-icons';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Dialog from '../../../components/common/Dialog';
import ErrorBanner from '../../../components/common/ErrorBanner';
import PasswordField from '../../../components/common/PasswordField';
import Row from '../../../components/common/Row';
import RowGroup from '../../../components/common/RowGroup';
import { useApp } from '../../../context/AppContext';
import { useForm } from '../../../context/useForm.js';
import { passwordEntry } from '../../../rules/api/auth.js';

const DeleteAccount = () => {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  const form = useForm({
    schema: passwordEntry,
    initialValues: { password: '' },
    onSubmit: useApp().session.deleteAccount,
  });

  const close = () => {
    setIsAsking(false);
    form.resetForm();
  };

  return (
    <>
      <RowGroup>
        <Row
          icon={faTrash}
          tone="alarm"
          label={t('account.delete.action')}
          onPress={() => setIsAsking(true)}
        />
      </RowGroup>
      {isAsking && (
        <Dialog
          icon={faTrash}
          title={t('account.delete.title')}
          text={t('account.delete.text')}
          confirmLabel={t('common.delete')}
          busy={form.isSubmitting}
          onConfirm={form.submitForm}
          onClose={close}
        >
          <ErrorBanner error={form.status} />
          <PasswordField {...form.field('password')} />
        </Dialog>
      )}
    </>
  );
};

export default DeleteAccount;
