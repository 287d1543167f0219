import { ROUTES } from '../../constants/routes.js';
import { lazyScreen } from '../lazyScreen';

export const root = {
  [ROUTES.stats]: lazyScreen(
    'stats',
    () => import('../../screens/stats/Stats'),
  ),
};
