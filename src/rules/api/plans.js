import * as z from 'zod';
import { LIMITS } from '../../constants/limits.js';
import { refExists } from '../bible/references.js';
import { plans } from '../collections/plans.js';
import { isUnitRef } from '../creeds/unitRefs.js';
import { dayField, typedTitle } from '../fields.js';
import { MOST_READINGS } from '../plans/limits.js';

const { type, createdOn, startDate, weekdays } = plans.schema.shape;

const hasReadings = plan => {
  const refs = plan.days.flat();
  return (
    refs.length > 0 &&
    refs.length <= MOST_READINGS &&
    refs.every(plan.type === 'creed' ? isUnitRef : refExists)
  );
};

/** What members have in common. Their progress is their own. */
export const sharedPlan = z
  .object({
    title: typedTitle,
    type,
    createdOn,
    startDate,
    weekdays,
    days: z.array(z.array(z.string())).max(LIMITS.importItems),
  })
  .refine(hasReadings);

export const shareReply = z.object({ code: z.string(), url: z.string() });

export const previewReply = z.object({
  plan: sharedPlan,
  ownerName: z.string(),
  memberCount: z.int(),
});

export const joinReply = z.object({
  id: z.uuid(),
  plan: sharedPlan,
  isOwner: z.boolean(),
});

// Null for a member who keeps their progress to themselves.
const progress = z
  .object({ percent: z.int().min(0).max(100), lastReadOn: dayField.nullable() })
  .nullable();

export const progressReport = z.object({ progress });

export const membersReply = z.object({
  members: z.array(
    z.object({
      userId: z.string(),
      name: z.string(),
      isOwner: z.boolean(),
      progress,
    }),
  ),
});
