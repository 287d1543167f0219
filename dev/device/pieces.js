// Each gives its part of a stand-in for src/device/.
export { blocker } from './blocker.js';
export { identity } from './identity.js';
export { mediaFiles } from './mediaFiles.js';
export { notifications } from './notifications.js';
export { packFiles } from './packFiles.js';
export { player } from './player.js';
export { pushChannel } from './pushChannel.js';
export { sodium } from './sodium.js';
export { storage } from './storage.js';
export { surroundings } from './surroundings.js';
export { widget } from './widget.js';
