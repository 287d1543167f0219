const MEGABYTE = 1024 * 1024;

// Input past these is refused at once, with the reason.
export const LIMITS = {
  importBytes: 2 * MEGABYTE,
  importItems: 5000,
  textCharacters: 100000,
  titleCharacters: 200,
  mediaBytes: 20 * MEGABYTE,
  recordingMinutes: 10,
  groupMembers: 200,
  sharedCharacters: 5000,
  sharedRequestBytes: 128 * 1024,
  versesPerCard: 10,
  changesPerRequest: 500,
  requestBytes: 4 * MEGABYTE,
  recordBytes: 2 * MEGABYTE,
  exportBytes: 1500 * MEGABYTE,
  exportTextBytes: 200 * MEGABYTE,
  passwordMin: 8,
  passwordMax: 256,
  nameCharacters: 80,
};
