// Each fills its part of the demo account.
export { bible } from './bible.js';
export { books } from './books.js';
export { fasting } from './fasting.js';
export { habits } from './habits.js';
export { journal } from './journal.js';
export { memory } from './memory.js';
export { plans } from './plans.js';
export { prayer } from './prayer.js';
export { study } from './study.js';
export { worship } from './worship.js';
export { stats } from './stats.js';
