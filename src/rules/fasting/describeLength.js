import { MINUTE_MS } from '../../constants/time.js';

const split = milliseconds => {
  const minutes = Math.floor(milliseconds / MINUTE_MS);
  const hours = Math.floor(minutes / 60);
  // People say "36 hours", but "3 days".
  const days = hours < 48 ? 0 : Math.floor(hours / 24);
  return { days, hours: hours - days * 24, minutes: minutes % 60 };
};

/** A length in its two largest units, such as "9 hours 20 minutes". */
export const describeLength = (milliseconds, t) => {
  const parts = split(milliseconds);
  const units = (parts.days ? ['days', 'hours'] : ['hours', 'minutes']).filter(
    unit => parts[unit] > 0,
  );
  return (units.length > 0 ? units : ['minutes'])
    .map(unit => t(`fasting.${unit}`, { count: parts[unit] }))
    .join(' ');
};

/** What a timer shows: "9:05:30", or whole days while two or more are left. */
export const describeCountdown = (milliseconds, t) => {
  const seconds = Math.ceil(milliseconds / 1000);
  const { days, hours, minutes } = split(seconds * 1000);
  const pad = number => String(number).padStart(2, '0');
  return days
    ? t('fasting.days', { count: days })
    : `${hours}:${pad(minutes)}:${pad(seconds % 60)}`;
};
