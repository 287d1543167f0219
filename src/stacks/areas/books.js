import { ROUTES } from '../../constants/routes.js';
import { lazyScreen } from '../lazyScreen';

export const root = {
  [ROUTES.books]: lazyScreen(
    'books',
    () => import('../../screens/books/Books'),
  ),
  [ROUTES.scheduledReading]: lazyScreen(
    'books/schedule',
    () => import('../../screens/books/ScheduledReading'),
  ),
  [ROUTES.addBook]: lazyScreen(
    'books/add',
    () => import('../../screens/books/AddBook'),
  ),
  [ROUTES.bookEditor]: lazyScreen(
    'books/edit',
    () => import('../../screens/books/BookEditor'),
  ),
  [ROUTES.book]: lazyScreen(
    'books/shelf/:id',
    () => import('../../screens/books/Book'),
  ),
};
