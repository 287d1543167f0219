import { partAt } from '../readings/calendar.js';

/**
 * Which of the `pending` habits comes next. The evening reading waits behind the
 * others until evening. Those `putOff` go last, so that none can bar the way.
 */
export const nextHabit = (pending, putOff, hour) => {
  const waits = kind =>
    putOff.includes(kind)
      ? 2 + putOff.indexOf(kind)
      : Number(kind === 'evening' && partAt(hour) !== 'evening');
  return [...pending].sort((a, b) => waits(a) - waits(b))[0];
};
