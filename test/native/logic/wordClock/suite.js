export const sources = {
  kotlin: ['android/app/src/main/java/app/streamside/voice/WordClock.kt'],
  swift: ['ios/Streamside/Voice/WordClock.swift'],
};

// A text of 10 characters, estimated at 1,000 ms, that the voice takes 4,000 ms to say.
// A word is [offset, ms]. The answer is the item's position at `ms` of the sound,
// and the time in the sound that a seek to that position leads to.
const TIMED = [
  [0, 200],
  [2, 2000],
  [8, 3200],
];

export const cases = [
  ['the silence before the first word', TIMED, 100, [0, 200]],
  ['the start of a word', TIMED, 2000, [200, 2000]],
  ['the middle of a word', TIMED, 2600, [500, 2600]],
  ['past the end', TIMED, 4100, [1000, 4000]],
  ['a voice that gives no timings', [], 2000, [500, 2000]],
  [
    'timings out of order',
    [
      [8, 900],
      [2, 1000],
    ],
    2000,
    [500, 2000],
  ],
  ['timings past the end', [[2, 9000]], 2000, [500, 2000]],
].map(([name, words, ms, expected]) => ({
  name,
  input: { words, ms },
  expected,
}));
