import { ROUTES } from '../../constants/routes.js';
import { lazyScreen } from '../lazyScreen';

export const root = {
  [ROUTES.recoveryCode]: lazyScreen(
    'recovery-code',
    () => import('../../screens/vault/Recovery'),
  ),
};
