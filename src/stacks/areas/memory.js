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
  [ROUTES.memoryVerse]: lazyScreen(
    'memorize/verse',
    () => import('../../screens/memory/MemoryVerse'),
  ),
  [ROUTES.addVerse]: lazyScreen(
    'memorize/add',
    () => import('../../screens/memory/AddVerse'),
  ),
  [ROUTES.importVerses]: lazyScreen(
    'memorize/import',
    () => import('../../screens/memory/ImportVerses'),
  ),
  [ROUTES.learnVerse]: lazyScreen(
    'memorize/learn',
    () => import('../../screens/memory/LearnVerse'),
  ),
  [ROUTES.games]: lazyScreen(
    'memorize/games',
    () => import('../../screens/memory/Games'),
  ),
  [ROUTES.game]: lazyScreen(
    'memorize/game',
    () => import('../../screens/memory/Game'),
  ),
  [ROUTES.memorySettings]: lazyScreen(
    'memorize/settings',
    () => import('../../screens/memory/MemorySettings'),
  ),
};
