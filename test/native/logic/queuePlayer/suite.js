import { CHAPTERS, RADIO } from '../skip/queues.js';

export const sources = {
  kotlin: ['PlayQueue', 'QueuePlayer'].map(
    name => `android/app/src/main/java/app/streamside/player/${name}.kt`,
  ),
  swift: ['PlayQueue', 'QueuePlayer'].map(
    name => `ios/Streamside/Player/${name}.swift`,
  ),
};

// A story starts with the queue just loaded. Each step is an action with its number,
// and then the player's status, index, position and rate, and how often it has finished.
const story = (name, queue, steps) => ({
  name,
  input: { queue, steps: steps.map(([step]) => step) },
  expected: steps.map(([, state]) => state),
});

export const cases = [
  story(
    'three verses loop with their pauses, which speed leaves alone',
    RADIO,
    [
      ['speed 2', 'loading 0 0 2 0'],
      ['progress 100', 'playing 0 100 2 0'],
      ['end', 'loading 1 0 1 0'],
      ['end', 'loading 2 0 2 0'],
      ['end', 'loading 3 0 1 0'],
      ['end', 'loading 4 0 2 0'],
      ['end', 'loading 5 0 1 0'],
      ['end', 'loading 0 0 2 0'],
    ],
  ),
  story('a pause keeps the place, also through a skip and a seek', CHAPTERS, [
    ['progress 5000', 'playing 0 5000 1 0'],
    ['pause', 'paused 0 5000 0 0'],
    ['skip 1', 'paused 0 10000 0 0'],
    ['seek 42000', 'paused 0 42000 0 0'],
    ['play', 'loading 0 42000 1 0'],
  ]),
  story('the end is reported once, and Play starts again', CHAPTERS, [
    ['seek 125000', 'loading 3 1000 1 0'],
    ['seek 500', 'loading 2 500 1 0'],
    ['end', 'loading 3 0 1 0'],
    ['end', 'ended 3 6000 0 1'],
    ['skip 1', 'ended 3 6000 0 1'],
    ['play', 'loading 0 0 1 1'],
  ]),
  story('a failure stops the sound and keeps the place', CHAPTERS, [
    ['progress 700', 'playing 0 700 1 0'],
    ['fail', 'failed 0 700 0 0'],
    ['play', 'loading 0 700 1 0'],
  ]),
  story('the sleep timer pauses once', CHAPTERS, [
    ['sleepAt 9000', 'loading 0 0 1 0'],
    ['progress 8999', 'playing 0 8999 1 0'],
    ['progress 9000', 'paused 0 9000 0 0'],
    ['play', 'loading 0 9000 1 0'],
    ['progress 9100', 'playing 0 9100 1 0'],
  ]),
  story('sleep waits for the last item of a track', RADIO, [
    ['sleepAfterTrack', 'loading 0 0 1 0'],
    ['end', 'loading 1 0 1 0'],
    ['end', 'paused 2 0 0 0'],
  ]),
];
