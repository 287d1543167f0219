export { packsCommand } from './packs.js';
export { serveCommand } from './serve.js';
