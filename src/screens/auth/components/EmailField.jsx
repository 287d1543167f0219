import { faEnvelope } from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import Field from '../../../components/common/Field';

const EmailField = props => {
  const { t } = useTranslation();
  return (
    <Field
      label={t('auth.email')}
      icon={faEnvelope}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
};

export default EmailField;
