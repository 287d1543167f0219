// The references in one plan, over all its days.
export const MOST_READINGS = 25000;
