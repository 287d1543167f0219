import { faEye, faEyeSlash, faLock } from '@fortawesome/free-solid-svg-icons';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Field from './Field';
import IconButton from './IconButton';

const PasswordField = ({ isNew, ...props }) => {
  const { t } = useTranslation();
  const [isShown, setIsShown] = useState(false);

  return (
    <Field
      label={t('auth.password')}
      icon={faLock}
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      trailing={
        <IconButton
          kind="bare"
          icon={isShown ? faEyeSlash : faEye}
          label={t(isShown ? 'auth.hideTyping' : 'auth.showTyping')}
          onPress={() => setIsShown(!isShown)}
        />
      }
      {...props}
    />
  );
};

export default PasswordField;
