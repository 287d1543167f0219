/** Keeps a countdown from jittering. Phones lack Tailwind's class for this. */
export const STEADY_DIGITS = { fontVariant: ['tabular-nums'] };
