import { faUser } from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../components/common/Button';
import Field from '../../components/common/Field';
import PasswordField from '../../components/common/PasswordField';
import SubmitButton from '../../components/common/SubmitButton';
import { ROUTES } from '../../constants/routes.js';
import { useApp } from '../../context/AppContext';
import { useForm } from '../../context/useForm.js';
import { registration } from '../../rules/api/auth.js';
import AuthFrame from './components/AuthFrame';
import EmailField from './components/EmailField';
import EnterCode from './components/EnterCode';
import ServerLink from './components/ServerLink';
import { useMailedCode } from './components/useMailedCode.js';

const CreateAccount = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { session } = useApp();
  const mailed = useMailedCode(session.createAccount);
  const form = useForm({
    schema: registration,
    initialValues: { displayName: '', email: '', password: '' },
    onSubmit: mailed.send,
  });

  if (mailed.fields) {
    return (
      <EnterCode
        mailed={mailed}
        submitLabel={t('auth.createAccount')}
        onSubmit={session.createAccount}
      />
    );
  }
  return (
    <AuthFrame
      title={t('auth.createTitle')}
      text={t('auth.createText')}
      error={form.status}
    >
      <Field
        label={t('auth.name')}
        icon={faUser}
        autoComplete="given-name"
        {...form.field('displayName')}
      />
      <EmailField {...form.field('email')} />
      <PasswordField
        isNew
        hint={t('auth.passwordHint')}
        {...form.field('password')}
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton
        form={form}
        label={t('auth.createAccount')}
        className="mt-2"
      />
      <Button
        kind="quiet"
        label={t('auth.haveAccount')}
        onPress={() => navigation.replace(ROUTES.signIn)}
      />
      <ServerLink />
    </AuthFrame>
  );
};

export default CreateAccount;
