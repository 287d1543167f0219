import * as areas from './areas.js';

/** Gives an account the look of a few months' use. */
export const liveIn = async account => {
  for (const fill of Object.values(areas)) {
    await fill(account);
  }
};
