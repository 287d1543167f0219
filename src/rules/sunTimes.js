import { getTimes } from 'suncalc';
import { DAY_MINUTES } from '../constants/time.js';
import { ZONE_CITIES } from '../constants/zoneCities.js';

const PLAIN_DAY = { sunrise: '06:00', sunset: '18:00' };

const cityOf = timeZone => {
  const [region, ...city] = timeZone?.split('/') ?? [];
  return ZONE_CITIES[region]?.[city.join('/')];
};

/**
 * A day's `{sunrise, sunset}`, as "HH:mm", in the main city of a time zone. A zone
 * with no city, and a day on which the sun does not rise or set, get 06:00 and 18:00.
 */
export const sunTimesOn = (day, timeZone) => {
  const city = cityOf(timeZone);
  const { sunrise, sunset } = city
    ? getTimes(new Date(`${day}T12:00Z`), ...city)
    : {};
  if (!sunrise || !sunset) {
    return PLAIN_DAY;
  }
  const clock = new Intl.DateTimeFormat('en-GB', {
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
    timeZone,
  });
  return { sunrise: clock.format(sunrise), sunset: clock.format(sunset) };
};

const toMinutes = time => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** Whichever of `sunrise` and `sunset` is nearer to a local time, "HH:mm". */
export const skyAt = (day, time, timeZone) => {
  const distanceTo = event => {
    const minutes = Math.abs(toMinutes(event) - toMinutes(time));
    return Math.min(minutes, DAY_MINUTES - minutes);
  };
  const { sunrise, sunset } = sunTimesOn(day, timeZone);
  return distanceTo(sunrise) <= distanceTo(sunset) ? 'sunrise' : 'sunset';
};
