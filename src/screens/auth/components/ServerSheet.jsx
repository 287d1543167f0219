import { faServer } from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import Field from '../../../components/common/Field';
import FormSheet from '../../../components/common/FormSheet';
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
    <FormSheet
      title={t('auth.changeServer')}
      form={form}
      action={t('auth.useServer')}
      onClose={onClose}
    >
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
    </FormSheet>
  );
};

export default ServerSheet;
