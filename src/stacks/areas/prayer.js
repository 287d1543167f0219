import { ROUTES } from '../../constants/routes.js';
import { lazyScreen } from '../lazyScreen';

export const pray = {
  [ROUTES.pray]: lazyScreen('pray', () => import('../../screens/prayer/Pray')),
};
