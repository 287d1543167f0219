export { addBibleCommand } from './addBible.js';
export { backupCommand, restoreCommand } from './backup.js';
export { narrationCommand } from './narration.js';
export { packsCommand } from './packs.js';
export { resetPasswordCommand } from './resetPassword.js';
export { serveCommand } from './serve.js';
