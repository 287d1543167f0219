import { ROUTES } from '../../constants/routes.js';
import { isBrowser } from '../../device/links';
import { lazyScreen } from '../lazyScreen';

export const root = {
  [ROUTES.devotional]: {
    ...lazyScreen(
      'devotional',
      () => import('../../screens/readings/Devotional'),
    ),
    // A browser draws both parts ahead. On a phone, an id could reorder the native stack.
    ...(isBrowser && { getId: ({ params }) => params?.part }),
  },
  [ROUTES.dailyVerse]: lazyScreen(
    'daily-verse',
    () => import('../../screens/readings/DailyVerse'),
  ),
  [ROUTES.vocabulary]: lazyScreen(
    'vocabulary',
    () => import('../../screens/readings/Vocabulary'),
  ),
  [ROUTES.confession]: lazyScreen(
    'confession',
    () => import('../../screens/readings/Confession'),
  ),
  [ROUTES.attribute]: lazyScreen(
    'attribute',
    () => import('../../screens/readings/Attribute'),
  ),
};
