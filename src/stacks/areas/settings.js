import { ROUTES } from '../../constants/routes.js';
import { lazyScreen } from '../lazyScreen';

export const more = {
  [ROUTES.more]: lazyScreen('more', () => import('../../screens/more/More')),
  [ROUTES.settings]: lazyScreen(
    'more/settings',
    () => import('../../screens/settings/Settings'),
  ),
  [ROUTES.devices]: lazyScreen(
    'more/settings/devices',
    () => import('../../screens/settings/Devices'),
  ),
  [ROUTES.yourData]: lazyScreen(
    'more/settings/data',
    () => import('../../screens/settings/YourData'),
  ),
};

export const root = {
  [ROUTES.habitSettings]: lazyScreen(
    'habits',
    () => import('../../screens/settings/HabitSettings'),
  ),
};
