import { ROUTES } from '../../constants/routes.js';
import { lazyScreen } from '../lazyScreen';

export const root = {
  [ROUTES.fasting]: lazyScreen(
    'fasting',
    () => import('../../screens/fasting/Fasting'),
  ),
  [ROUTES.fastEditor]: lazyScreen(
    'fasting/plan',
    () => import('../../screens/fasting/FastEditor'),
  ),
  [ROUTES.fast]: lazyScreen(
    'fasting/fasts/:id',
    () => import('../../screens/fasting/Fast'),
  ),
};
