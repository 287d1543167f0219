import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import Banner from '../../components/common/Banner';
import Button from '../../components/common/Button';
import PasswordField from '../../components/common/PasswordField';
import SubmitButton from '../../components/common/SubmitButton';
import { ROUTES } from '../../constants/routes.js';
import { useApp } from '../../context/AppContext';
import { useForm } from '../../context/useForm.js';
import { credentials } from '../../rules/api/auth.js';
import AuthFrame from './components/AuthFrame';
import EmailField from './components/EmailField';
import ServerLink from './components/ServerLink';
import { useSendsMail } from './components/useSendsMail.js';

const SignIn = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { session } = useApp();
  const endedFor = useStore(session, state => state.endedFor);
  const form = useForm({
    schema: credentials,
    initialValues: { email: endedFor ?? '', password: '' },
    onSubmit: session.signIn,
  });
  const sendsMail = useSendsMail();
  const goTo = route => () =>
    navigation.navigate(route, { email: form.values.email });

  return (
    <AuthFrame
      title={t('auth.welcomeBack')}
      text={t('auth.signInText')}
      error={form.status}
    >
      {endedFor && <Banner text={t('auth.ended')} />}
      <EmailField {...form.field('email')} />
      <PasswordField
        {...form.field('password')}
        onSubmitEditing={form.submitForm}
      />
      <Button
        compact
        kind="quiet"
        label={t('auth.forgot')}
        onPress={goTo(ROUTES.resetPassword)}
        className="-my-3 -mr-4 self-end"
      />
      <SubmitButton form={form} label={t('auth.signIn')} />
      {sendsMail && (
        <Button
          kind="secondary"
          label={t('auth.withCode')}
          onPress={goTo(ROUTES.codeSignIn)}
        />
      )}
      <Button
        kind="quiet"
        label={t('auth.newHere')}
        onPress={() => navigation.replace(ROUTES.createAccount)}
      />
      <ServerLink />
    </AuthFrame>
  );
};

export default SignIn;
