import * as areas from './areas/index.js';

/** Every area's screens for one stack. */
export const screensOf = stack =>
  Object.assign({}, ...Object.values(areas).map(area => area[stack]));
