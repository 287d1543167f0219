export { serveCommand } from './serve.js';
