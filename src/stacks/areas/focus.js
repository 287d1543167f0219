import { ROUTES } from '../../constants/routes.js';
import { lazyScreen } from '../lazyScreen';

export const root = {
  [ROUTES.focus]: lazyScreen(
    'focus',
    () => import('../../screens/focus/Focus'),
  ),
  [ROUTES.earnBreak]: lazyScreen(
    'focus/break',
    () => import('../../screens/focus/EarnBreak'),
  ),
};
