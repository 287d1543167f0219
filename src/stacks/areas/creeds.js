import { ROUTES } from '../../constants/routes.js';
import { lazyScreen } from '../lazyScreen';

export const root = {
  [ROUTES.creeds]: lazyScreen(
    'creeds',
    () => import('../../screens/creeds/Creeds'),
  ),
  [ROUTES.creed]: lazyScreen(
    'creeds/:id',
    () => import('../../screens/creeds/Creed'),
  ),
};
