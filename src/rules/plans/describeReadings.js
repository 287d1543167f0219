import { describeRef } from '../bible/describeRef.js';
import { describeUnits, isUnitRef } from '../creeds/unitRefs.js';

/** A day's readings in words, one for each passage or stretch of a creed. */
export const listReadings = (refs, t) =>
  isUnitRef(refs[0])
    ? [describeUnits(refs, t)]
    : refs.map(ref => describeRef(ref, t));

export const describeReadings = (refs, t) => listReadings(refs, t).join('; ');

export const describeDay = ({ dayIndex, refs }, t) =>
  `${t('plans.day', { number: dayIndex + 1 })} · ${describeReadings(refs, t)}`;
