export const SPEED = { min: 0.5, max: 2, step: 0.25 };

// What a skip button passes over: a verse, a chapter, or so many seconds.
export const SKIPS = [
  'verse',
  'chapter',
  's10',
  's15',
  's20',
  's30',
  's45',
  's60',
];

export const SLEEP_MINUTES = [5, 15, 30, 60];

export const RADIO_PAUSE_SECONDS = [3, 5, 10, 20, 30, 60];
export const RADIO_MAX_REPEATS = 10;

// The formats that iOS, Android and browsers all play.
export const AUDIO_FILE = /^([1-3A-Z]{3}\.\d+)\.(mp3|m4a|wav)$/;

// The sleep timer while it is off.
export const AWAKE = { at: null, afterTrack: false };
