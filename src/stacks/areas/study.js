import { ROUTES } from '../../constants/routes.js';
import { lazyScreen } from '../lazyScreen';

export const root = {
  [ROUTES.study]: lazyScreen(
    'ai-study',
    () => import('../../screens/study/Study'),
  ),
  [ROUTES.studyThread]: lazyScreen(
    'ai-study/chat',
    () => import('../../screens/study/StudyThread'),
  ),
};
