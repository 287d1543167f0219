import { useTranslation } from 'react-i18next';
import { useApp } from '../../context/AppContext';
import AskForCode from './components/AskForCode';
import EnterCode from './components/EnterCode';
import { useMailedCode } from './components/useMailedCode.js';

/** Signs in with a mailed code. With `resets` the code also sets a new password. */
const CodeSignIn = ({ resets }) => {
  const { t } = useTranslation();
  const { session } = useApp();
  const mailed = useMailedCode(({ email }) =>
    session.sendCode({ email, purpose: resets ? 'reset' : 'signIn' }),
  );

  return mailed.fields ? (
    <EnterCode
      mailed={mailed}
      resets={resets}
      submitLabel={t(resets ? 'auth.setPassword' : 'auth.signIn')}
      onSubmit={resets ? session.resetPassword : session.signIn}
    />
  ) : (
    <AskForCode
      title={t(resets ? 'auth.resetTitle' : 'auth.withCode')}
      onSubmit={mailed.send}
    />
  );
};

export default CodeSignIn;
