export { authRoutes } from './auth/routes.js';
export { groupRoutes } from './groups/routes.js';
export { healthRoutes } from './health/routes.js';
export { mediaRoutes } from './media/routes.js';
export { packRoutes } from './packs/routes.js';
export { syncRoutes } from './sync/routes.js';
export { vaultRoutes } from './vault/routes.js';
