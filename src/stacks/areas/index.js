// Each area lists its screens under the name of the stack that holds them. The
// root stack covers the tabs, and is for screens that any area opens.
export * as auth from './auth.js';
export * as bible from './bible.js';
export * as books from './books.js';
export * as creeds from './creeds.js';
export * as fasting from './fasting.js';
export * as focus from './focus.js';
export * as groups from './groups.js';
export * as journal from './journal.js';
export * as library from './library.js';
export * as listening from './listening.js';
export * as memory from './memory.js';
export * as plans from './plans.js';
export * as prayer from './prayer.js';
export * as readings from './readings.js';
export * as settings from './settings.js';
export * as stats from './stats.js';
export * as study from './study.js';
export * as vault from './vault.js';
export * as worship from './worship.js';
