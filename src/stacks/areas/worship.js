import { ROUTES } from '../../constants/routes.js';
import { lazyScreen } from '../lazyScreen';

export const root = {
  [ROUTES.familyWorship]: lazyScreen(
    'family-worship',
    () => import('../../screens/worship/FamilyWorship'),
  ),
  [ROUTES.worshipSession]: lazyScreen(
    'family-worship/together',
    () => import('../../screens/worship/WorshipSession'),
  ),
  [ROUTES.worshipHistory]: lazyScreen(
    'family-worship/history',
    () => import('../../screens/worship/WorshipHistory'),
  ),
};
