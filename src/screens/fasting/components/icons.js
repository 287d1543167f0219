import {
  faCalendarWeek,
  faCarrot,
  faHourglassHalf,
  faMobileScreen,
  faMountainSun,
  faSliders,
  faUtensils,
} from '@fortawesome/free-solid-svg-icons';

export const FAST_ICONS = {
  meal: faUtensils,
  daylight: faMountainSun,
  fullDay: faHourglassHalf,
  weekly: faCalendarWeek,
  partial: faCarrot,
  media: faMobileScreen,
  custom: faSliders,
};
