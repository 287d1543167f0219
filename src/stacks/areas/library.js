import { ROUTES } from '../../constants/routes.js';
import { lazyScreen } from '../lazyScreen';

export const root = {
  [ROUTES.downloads]: lazyScreen(
    'downloads',
    () => import('../../screens/library/Downloads'),
  ),
  [ROUTES.credits]: lazyScreen(
    'credits',
    () => import('../../screens/library/Credits'),
  ),
};
