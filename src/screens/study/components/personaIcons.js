import {
  faCompass,
  faGraduationCap,
  faLanguage,
} from '@fortawesome/free-solid-svg-icons';

export const PERSONA_ICONS = {
  guide: faCompass,
  teacher: faGraduationCap,
  words: faLanguage,
};
