import { ROUTES } from '../../constants/routes.js';
import { lazyScreen } from '../lazyScreen';

export const root = {
  [ROUTES.devotional]: {
    ...lazyScreen(
      'devotional',
      () => import('../../screens/readings/Devotional'),
    ),
    // The morning and the evening are each drawn ahead.
    getId: ({ params }) => params?.part,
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
