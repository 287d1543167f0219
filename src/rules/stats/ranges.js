import { shiftDay } from '../days.js';
import {
  earlierOf,
  laterOf,
  monthAround,
  spanFrom,
  weekAround,
  yearAround,
} from '../spans.js';

const SPANS = {
  day: day => spanFrom(day, 1),
  week: weekAround,
  month: monthAround,
  year: yearAround,
};

// Each range that Stats can show, and the steps in which its charts move.
export const RANGE_STEPS = {
  week: 'day',
  month: 'week',
  year: 'month',
  all: 'year',
};

/** The week, month or year that holds `day`. All time has no span. */
export const rangeAround = (kind, day, weekStart) =>
  SPANS[kind]?.(day, weekStart);

/** Cuts a span into days, weeks, months or years. The outer ones may be short. */
export const splitSpan = (span, step, weekStart) => {
  const parts = [];
  for (
    let day = span.first;
    day <= span.last;
    day = shiftDay(parts.at(-1).last, 1)
  ) {
    const { first, last } = SPANS[step](day, weekStart);
    parts.push({
      first: laterOf(first, span.first),
      last: earlierOf(last, span.last),
    });
  }
  return parts;
};
