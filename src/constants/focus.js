export const BREAK_MINUTES = { min: 1, max: 15 };

// Screen Time takes no shorter window, and no more of each kind of target.
export const MIN_WINDOW_MINUTES = 15;
export const MAX_OF_A_KIND = 50;

// The pause before anything that would lift blocking early.
export const WAIT_SECONDS = 10;

// Android's categories, as InstalledApps.kt names them.
export const BLOCKABLE_CATEGORIES = [
  'social',
  'video',
  'games',
  'news',
  'audio',
  'photos',
  'work',
];
