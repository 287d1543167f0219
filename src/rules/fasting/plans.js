import { addHours } from 'date-fns/addHours';
import { startOfMinute } from 'date-fns/startOfMinute';
import * as z from 'zod';
import { DAY_MS } from '../../constants/time.js';
import { fasts } from '../collections/fasting.js';
import { shiftDay, toDay } from '../days.js';
import { typedText } from '../fields.js';
import { cardForm } from '../prayer/cardForm.js';
import { sunTimesOn } from '../sunTimes.js';
import { lengthOf } from './timeline.js';

const MOST_DAYS = 90;

const PASSAGES = {
  meal: 'MAT.4.4',
  daylight: 'PSA.63.1',
  fullDay: 'JOL.2.12-JOL.2.13',
  weekly: 'MAT.6.17-MAT.6.18',
  partial: 'DAN.10.2-DAN.10.3',
  media: 'PSA.119.37',
  custom: 'ISA.58.6-ISA.58.7',
};

export const momentAt = (day, time) => new Date(`${day}T${time}`).toISOString();

/** A moment's local time of day, "HH:mm". */
export const timeOf = moment => new Date(moment).toTimeString().slice(0, 5);

const between = (day, from, to, days = 0) => ({
  startsAt: momentAt(day, from),
  endsAt: momentAt(shiftDay(day, days), to),
});

const daylightOn = (day, timeZone) => {
  const { sunrise, sunset } = sunTimesOn(day, timeZone);
  // Far north, a summer sun sets after midnight.
  return between(day, sunrise, sunset, sunset < sunrise ? 1 : 0);
};

const proposeTimes = (kind, now, timeZone) => {
  const today = toDay(now);
  const forHours = hours => ({
    startsAt: now.toISOString(),
    endsAt: addHours(now, hours).toISOString(),
  });
  const forDays = days => between(today, timeOf(now), timeOf(now), days);
  // Today's, while more than half of it is still to come.
  const soonest = timesOn => {
    const times = timesOn(today);
    return now < Date.parse(times.startsAt) + lengthOf(times) / 2
      ? times
      : timesOn(shiftDay(today, 1));
  };

  return {
    meal: () => soonest(day => between(day, '11:00', '14:00')),
    daylight: () => soonest(day => daylightOn(day, timeZone)),
    fullDay: () => forHours(24),
    weekly: () => soonest(day => between(day, '06:00', '18:00')),
    partial: () => forDays(21),
    media: () => forDays(7),
    custom: () => forHours(12),
  }[kind]();
};

/** A new fast of one kind, with the times and the Scripture that the editor offers. */
export const proposeFast = (kind, now, timeZone) => ({
  ...fasts.defaults,
  kind,
  verseRefs: [PASSAGES[kind]],
  ...proposeTimes(kind, startOfMinute(now), timeZone),
});

/** The times once the start has moved: as long as before, or that day's daylight. */
export const moveStart = (fast, startsAt, timeZone) => {
  if (fast.kind !== 'daylight') {
    const endsAt = new Date(Date.parse(startsAt) + lengthOf(fast));
    return { startsAt, endsAt: endsAt.toISOString() };
  }
  return toDay(startsAt) === toDay(fast.startsAt)
    ? { startsAt, endsAt: fast.endsAt }
    : daylightOn(toDay(startsAt), timeZone);
};

export const asksWhatIsGivenUp = kind =>
  ['partial', 'media', 'custom'].includes(kind);

/** Which health caution a fast needs: none (null), `usual` or `long`. */
export const cautionFor = fast => {
  if (fast.kind === 'media') {
    return null;
  }
  return fast.kind !== 'partial' && lengthOf(fast) > DAY_MS ? 'long' : 'usual';
};

/** The key of the message that says what is wrong with a fast's times, if anything. */
export const faultInTimes = fast => {
  const days = lengthOf(fast) / DAY_MS;
  if (days === 0) {
    return 'fasting.errors.order';
  }
  if (fast.kind === 'weekly' && days > 3) {
    return 'fasting.errors.longWeekly';
  }
  return days > MOST_DAYS ? 'fasting.errors.long' : null;
};

export const fastForm = language =>
  z
    .looseObject({
      purpose: typedText.trim(),
      givingUp: typedText.trim(),
      verseRefs: cardForm(language).shape.verseRefs,
    })
    .refine(fast => !faultInTimes(fast), { path: ['endsAt'] });

export const reflectionForm = z.object({ reflection: typedText.trim() });
