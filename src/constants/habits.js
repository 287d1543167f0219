import { ROUTES } from './routes.js';

export const HABIT_KINDS = [
  'verse',
  'morning',
  'evening',
  'plan',
  'memory',
  'prayer',
  'gratitude',
  'vocab',
  'attribute',
  'creed',
  'book',
];

// People read paper Bibles, so a habit can be ticked for this many past days.
export const BACKFILL_DAYS = 6;

// The root-stack screen, as `[route, params]`, where each habit's work is done.
export const HABIT_SCREENS = {
  verse: [ROUTES.dailyVerse],
  morning: [ROUTES.devotional, { part: 'morning' }],
  evening: [ROUTES.devotional, { part: 'evening' }],
  vocab: [ROUTES.vocabulary],
  attribute: [ROUTES.attribute],
  plan: [ROUTES.todaysPlan, { habit: 'plan' }],
  creed: [ROUTES.todaysPlan, { habit: 'creed' }],
  memory: [ROUTES.review],
  prayer: [ROUTES.guidedPrayer],
  gratitude: [ROUTES.journal],
  book: [ROUTES.scheduledReading],
};
