import {
  faBookOpen,
  faBookmark,
  faBrain,
  faCrown,
  faHandsPraying,
  faHeart,
  faLanguage,
  faMoon,
  faMugHot,
  faQuoteLeft,
  faScroll,
} from '@fortawesome/free-solid-svg-icons';

export const HABIT_ICONS = {
  verse: faQuoteLeft,
  morning: faMugHot,
  evening: faMoon,
  plan: faBookOpen,
  memory: faBrain,
  prayer: faHandsPraying,
  gratitude: faHeart,
  vocab: faLanguage,
  attribute: faCrown,
  creed: faScroll,
  book: faBookmark,
};
