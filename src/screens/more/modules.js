import {
  faBookOpen,
  faBookmark,
  faChartSimple,
  faComments,
  faHeart,
  faHighlighter,
  faHourglassHalf,
  faListCheck,
  faLock,
  faMugHot,
  faPeopleRoof,
  faScroll,
} from '@fortawesome/free-solid-svg-icons';
import { ROUTES } from '../../constants/routes.js';

const tile = (route, icon, titleKey) => ({ route, icon, titleKey });

// Six for reading, then six for practice, which fill rows of two and of three.
export const MODULES = [
  tile(ROUTES.plans, faBookOpen, 'plans.title'),
  tile(ROUTES.devotional, faMugHot, 'readings.devotional'),
  tile(ROUTES.annotations, faHighlighter, 'bible.annotations.title'),
  tile(ROUTES.study, faComments, 'study.title'),
  tile(ROUTES.creeds, faScroll, 'creeds.title'),
  tile(ROUTES.books, faBookmark, 'books.title'),
  tile(ROUTES.journal, faHeart, 'journal.title'),
  tile(ROUTES.familyWorship, faPeopleRoof, 'worship.title'),
  tile(ROUTES.fasting, faHourglassHalf, 'fasting.title'),
  tile(ROUTES.focus, faLock, 'focus.title'),
  tile(ROUTES.stats, faChartSimple, 'stats.title'),
  tile(ROUTES.habitSettings, faListCheck, 'settings.habits'),
];
