import { createContext, useContext } from 'react';
import { MINUTE_MS } from '../constants/time.js';
import { describeRef } from '../rules/bible/describeRef.js';
import { fromDay } from '../rules/days.js';

const STYLES = {
  full: { weekday: 'long', month: 'long', day: 'numeric' },
  short: { month: 'short', day: 'numeric' },
  withYear: { year: 'numeric', month: 'short', day: 'numeric' },
  month: { year: 'numeric', month: 'long' },
  shortMonth: { month: 'short' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  time: { hour: 'numeric', minute: '2-digit' },
  hour: { hour: 'numeric' },
};

// Building a formatter is slow, so each is built once. It would keep the time
// zone of that moment, so it works in UTC and is handed the local wall clock.
const formatters = {};

const formatIn = locale => (style, date) => {
  formatters[locale + style] ??= new Intl.DateTimeFormat(locale, {
    ...STYLES[style],
    timeZone: 'UTC',
  });
  return formatters[locale + style].format(
    date.getTime() - date.getTimezoneOffset() * MINUTE_MS,
  );
};

export const createFormat = (locale, t) => {
  const format = formatIn(locale);
  return {
    day: (day, style = 'short') => format(style, fromDay(day)),
    /** `index` counts from Sunday as 0. */
    weekday: (index, style = 'weekday') =>
      format(style, new Date(2023, 0, 1 + index)),
    /** A time of day written "HH:mm". */
    time: (time, style = 'time') =>
      format(style, new Date(2023, 0, 1, ...time.split(':').map(Number))),
    moment: (moment, style = 'time') => format(style, new Date(moment)),
    number: value =>
      (formatters[locale] ??= new Intl.NumberFormat(locale)).format(value),
    ref: ref => describeRef(ref, t),
  };
};

export const FormatContext = createContext(null);

/** Words dates, times and references in the user's language. */
export const useFormat = () => useContext(FormatContext);
