import { ROUTES } from '../../constants/routes.js';
import { lazyScreen } from '../lazyScreen';

export const root = {
  [ROUTES.journal]: lazyScreen(
    'journal',
    () => import('../../screens/journal/Journal'),
  ),
  [ROUTES.journalSearch]: lazyScreen(
    'journal/search',
    () => import('../../screens/journal/JournalSearch'),
  ),
  [ROUTES.journalEditor]: lazyScreen(
    'journal/write',
    () => import('../../screens/journal/JournalEditor'),
  ),
  [ROUTES.journalEntry]: lazyScreen(
    'journal/entries/:month/:id',
    () => import('../../screens/journal/JournalEntry'),
  ),
};
