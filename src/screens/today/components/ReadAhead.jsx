import { useToday } from '../../../context/useCalendar.js';
import { QUIET_HABITS } from './quietHabits.js';

/** Reads what a habit's screen will show, so that it opens whole. `kind` must not change. */
const ReadAhead = ({ kind }) => {
  const today = useToday();
  QUIET_HABITS[kind]?.(kind, today);
  return null;
};

export default ReadAhead;
