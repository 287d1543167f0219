import { useTranslation } from 'react-i18next';
import CodeForm from '../../../components/account/CodeForm';
import Button from '../../../components/common/Button';
import PasswordField from '../../../components/common/PasswordField';
import { useForm } from '../../../context/useForm.js';
import { codeEntry, passwordReset } from '../../../rules/api/auth.js';
import AuthFrame from './AuthFrame';

/** The second step of `useMailedCode`. With `resets` it takes a new password too. */
const EnterCode = ({ mailed, resets, submitLabel, onSubmit }) => {
  const { t } = useTranslation();
  const form = useForm({
    schema: resets ? passwordReset : codeEntry,
    initialValues: { code: '', password: '' },
    onSubmit: values => onSubmit({ ...mailed.fields, ...values }),
  });

  return (
    <AuthFrame
      title={t('auth.codeTitle')}
      text={t('auth.codeText', { email: mailed.fields.email })}
      error={form.status}
    >
      <CodeForm
        form={form}
        submitLabel={submitLabel}
        onResend={() => mailed.send(mailed.fields)}
      >
        {resets && (
          <PasswordField
            isNew
            label={t('auth.newPassword')}
            hint={t('auth.resetHint')}
            {...form.field('password')}
            onSubmitEditing={form.submitForm}
          />
        )}
      </CodeForm>
      <Button
        kind="quiet"
        label={t('auth.otherAddress')}
        onPress={mailed.cancel}
        className="-mt-4"
      />
    </AuthFrame>
  );
};

export default EnterCode;
