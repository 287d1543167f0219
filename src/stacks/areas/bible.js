import { ROUTES } from '../../constants/routes.js';
import { lazyScreen } from '../lazyScreen';

export const bible = {
  [ROUTES.reader]: lazyScreen(
    'bible',
    () => import('../../screens/bible/Reader'),
  ),
};

export const root = {
  [ROUTES.passage]: lazyScreen(
    'passage/:passage',
    () => import('../../screens/bible/Passage'),
  ),
  [ROUTES.noteEditor]: lazyScreen(
    'note/:passage',
    () => import('../../screens/bible/NoteEditor'),
  ),
  [ROUTES.search]: lazyScreen(
    'search',
    () => import('../../screens/bible/Search'),
  ),
  [ROUTES.compare]: lazyScreen(
    'compare/:passage',
    () => import('../../screens/bible/Compare'),
  ),
  [ROUTES.annotations]: lazyScreen(
    'highlights-and-notes',
    () => import('../../screens/bible/Annotations'),
  ),
  [ROUTES.article]: lazyScreen(
    'article/:id/:term',
    () => import('../../screens/bible/Article'),
  ),
};
