import * as z from 'zod';
import { dayField, typedTitle } from '../fields.js';
import { startDateFor } from './schedule.js';
import { longestPlanFor } from './templates.js';

const count = message => z.coerce.number(message).int(message).min(1, message);

const fields = {
  title: typedTitle,
  firstDate: dayField,
  firstDay: count('plans.errors.firstDay'),
  weekdays: z.array(z.int()).min(1, 'plans.errors.weekdays'),
};
const NO_SUCH_DAY = { path: ['firstDay'], error: 'plans.errors.firstDay' };

/** How a reader starts a plan of `dayCount` days: with `firstDay`, on `firstDate`. */
export const startForm = dayCount =>
  z.object(fields).refine(({ firstDay }) => firstDay <= dayCount, NO_SUCH_DAY);

export const customPlanForm = z
  .object({
    ...fields,
    books: z.array(z.string()).min(1, 'plans.errors.books'),
    dayCount: count('plans.errors.dayCount'),
  })
  .refine(
    ({ books, dayCount }) =>
      books.length === 0 || dayCount <= longestPlanFor(books),
    { path: ['dayCount'], error: 'plans.errors.tooManyDays' },
  )
  .refine(
    ({ firstDay, dayCount }) => firstDay <= Math.max(dayCount, 1),
    NO_SUCH_DAY,
  );

/** A plan's own fields, from either form. */
export const planFields = ({ title, firstDate, firstDay, weekdays }) => ({
  title,
  weekdays,
  startAt: firstDay - 1,
  startDate: startDateFor(weekdays, firstDay - 1, firstDate),
});
