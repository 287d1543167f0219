import { ROUTES } from '../../constants/routes.js';
import { lazyScreen } from '../lazyScreen';

export const memorize = {
  [ROUTES.memorize]: lazyScreen(
    'memorize',
    () => import('../../screens/memory/Memorize'),
  ),
};

export const root = {
  [ROUTES.review]: lazyScreen(
    'review',
    () => import('../../screens/memory/Review'),
  ),
};
