import { dequal } from 'dequal/lite';
import { MAX_OF_A_KIND, MIN_WINDOW_MINUTES } from '../../constants/focus.js';
import { DAY_MINUTES } from '../../constants/time.js';
import { Refusal } from '../Refusal.js';

/** `[{kind, count}]`. A target is its kind, a colon, and what only the system can read. */
export const countTargets = targets =>
  ['app', 'category', 'site']
    .map(kind => ({
      kind,
      count: targets.filter(target => target.startsWith(`${kind}:`)).length,
    }))
    .filter(({ count }) => count > 0);

const minutesOf = time => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

const lengthOf = ({ start, end }) =>
  (minutesOf(end) - minutesOf(start) + DAY_MINUTES) % DAY_MINUTES;

/** Refuses a rule that a phone could not enforce. */
export const checkRule = ({ targets, domains, schedule }) => {
  if (targets.length + domains.length === 0) {
    throw new Refusal('focus.errors.nothingChosen');
  }
  if (countTargets(targets).some(({ count }) => count > MAX_OF_A_KIND)) {
    throw new Refusal('focus.errors.tooMany', { max: MAX_OF_A_KIND });
  }
  if (schedule?.days.length === 0) {
    throw new Refusal('focus.errors.noDays');
  }
  if (schedule && lengthOf(schedule) < MIN_WINDOW_MINUTES) {
    throw new Refusal('focus.errors.shortWindow', { min: MIN_WINDOW_MINUTES });
  }
};

/** Whether the change could unlock something that `before` keeps locked. */
export const mayLoosen = (before, after) =>
  before.targets.some(target => !after.targets.includes(target)) ||
  before.domains.some(domain => !after.domains.includes(domain)) ||
  after.breakMinutes > before.breakMinutes ||
  (after.schedule !== null && !dequal(before.schedule, after.schedule));
