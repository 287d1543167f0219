import { ROUTES } from '../../constants/routes.js';
import { lazyScreen } from '../lazyScreen';

export const signedOut = {
  [ROUTES.welcome]: lazyScreen(
    'welcome',
    () => import('../../screens/auth/Welcome'),
  ),
  [ROUTES.signIn]: lazyScreen(
    'sign-in',
    () => import('../../screens/auth/SignIn'),
  ),
  [ROUTES.codeSignIn]: lazyScreen(
    'sign-in/code',
    () => import('../../screens/auth/CodeSignIn'),
  ),
  [ROUTES.resetPassword]: lazyScreen(
    'reset-password',
    () => import('../../screens/auth/ResetPassword'),
  ),
  [ROUTES.createAccount]: lazyScreen(
    'create-account',
    () => import('../../screens/auth/CreateAccount'),
  ),
};
