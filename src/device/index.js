// The pieces that services and stores are given. dev/device/ has their stand-ins.
export { claimDevice, getLocale, onWake, serverUrl } from './surroundings';
export { deviceName } from './identity';
export { openMediaFiles } from './mediaFiles';
export { car, player } from './player';
export { loadSodium } from './sodium';
export { openStorage } from './storage';
export { hasVoice } from './voices';
export { widget } from './widget';
export * as audioFiles from './audioFiles';
export * as notifications from './notifications';
export * as packFiles from './packFiles';
export * as secrets from './secrets';

export const loadBlocker = () => import('./blocker');
export const now = () => Date.now();
