import CodeSignIn from './CodeSignIn';

const ResetPassword = () => <CodeSignIn resets />;

export default ResetPassword;
