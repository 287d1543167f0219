import { ROUTES } from '../../constants/routes.js';
import { lazyScreen } from '../lazyScreen';

export const pray = {
  [ROUTES.pray]: lazyScreen('pray', () => import('../../screens/prayer/Pray')),
};

export const root = {
  [ROUTES.prayerCard]: lazyScreen(
    'pray/cards/:id',
    () => import('../../screens/prayer/PrayerCard'),
  ),
  [ROUTES.prayerEditor]: lazyScreen(
    'pray/write',
    () => import('../../screens/prayer/PrayerEditor'),
  ),
  [ROUTES.guidedPrayer]: lazyScreen(
    'pray/guided',
    () => import('../../screens/prayer/GuidedPrayer'),
  ),
  [ROUTES.choosePrayers]: lazyScreen(
    'pray/choose',
    () => import('../../screens/prayer/ChoosePrayers'),
  ),
  [ROUTES.importPrayers]: lazyScreen(
    'pray/import',
    () => import('../../screens/prayerImport/ImportPrayers'),
  ),
  [ROUTES.prayerSettings]: lazyScreen(
    'pray/settings',
    () => import('../../screens/prayer/PrayerSettings'),
  ),
};
