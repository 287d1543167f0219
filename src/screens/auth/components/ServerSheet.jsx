import { faServer } from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/common/Button';
import ErrorBanner from '../../../components/common/ErrorBanner';
import Field from '../../../components/common/Field';
import Sheet from '../../../components/common/Sheet';
import { useApp } from '../../../context/AppContext';
import { useForm } from '../../../context/useForm.js';
import { moveToServer } from '../../../device/moveToServer';
import { serverChoice } from '../../../rules/api/config.js';

const ServerSheet = ({ onClose }) => {
  const { t } = useTranslation();
  const { session } = useApp();
  const form = useForm({
    schema: serverChoice,
    initialValues: { serverUrl: session.getState().serverUrl },
    onSubmit: ({ serverUrl }) => moveToServer(serverUrl, session).then(onClose),
  });

  return (
    <Sheet
      title={t('auth.changeServer')}
      onClose={onClose}
      footer={
        <Button
          label={t('auth.useServer')}
          busy={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      <ErrorBanner error={form.status} />
      <Field
        label={t('auth.serverAddress')}
        hint={t('auth.serverHint')}
        icon={faServer}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        {...form.field('serverUrl')}
        onSubmitEditing={form.submitForm}
      />
    </Sheet>
  );
};

export default ServerSheet;
