import {
  faBookOpen,
  faBookmark,
  faChartSimple,
  faComments,
  faHeart,
  faHighlighter,
  faScroll,
  faLock,
  faHourglassHalf,
  faPeopleRoof,
} from '@fortawesome/free-solid-svg-icons';
import { ROUTES } from '../../constants/routes.js';

// The tiles of More, in order: {route, icon, titleKey}.
export const MODULES = [
  { route: ROUTES.plans, icon: faBookOpen, titleKey: 'plans.title' },
  {
    route: ROUTES.annotations,
    icon: faHighlighter,
    titleKey: 'bible.annotations.title',
  },
  { route: ROUTES.journal, icon: faHeart, titleKey: 'journal.title' },
  { route: ROUTES.creeds, icon: faScroll, titleKey: 'creeds.title' },
  { route: ROUTES.study, icon: faComments, titleKey: 'study.title' },
  { route: ROUTES.books, icon: faBookmark, titleKey: 'books.title' },
  { route: ROUTES.stats, icon: faChartSimple, titleKey: 'stats.title' },
  { route: ROUTES.fasting, icon: faHourglassHalf, titleKey: 'fasting.title' },
  {
    route: ROUTES.familyWorship,
    icon: faPeopleRoof,
    titleKey: 'worship.title',
  },
  { route: ROUTES.focus, icon: faLock, titleKey: 'focus.title' },
];
