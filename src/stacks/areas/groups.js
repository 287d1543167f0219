import { ROUTES } from '../../constants/routes.js';
import { lazyScreen } from '../lazyScreen';

export const signedOut = {
  [ROUTES.joinGroup]: lazyScreen(
    'join/group',
    () => import('../../screens/groups/JoinGroup'),
  ),
};

export const root = {
  ...signedOut,
  [ROUTES.groups]: lazyScreen(
    'pray/groups',
    () => import('../../screens/groups/Groups'),
  ),
  [ROUTES.group]: lazyScreen(
    'pray/groups/:id',
    () => import('../../screens/groups/Group'),
  ),
  [ROUTES.sharePrayer]: lazyScreen(
    'pray/share/:id',
    () => import('../../screens/groups/SharePrayer'),
  ),
};
