// Migrations run in the order of these names. A released one is never edited.
export * as v001Accounts from './001-accounts.js';
export * as v002Records from './002-records.js';
export * as v003Media from './003-media.js';
export * as v020Vault from './020-vault.js';
export * as v021Groups from './021-groups.js';
export * as v030Plans from './030-plans.js';
