import {
  asLastTrack,
  asTrack,
  pauseItem,
} from '../../../../src/rules/listening/items.js';

const audio = (durationMs, ...marks) => ({
  kind: 'audio',
  durationMs,
  marks: marks.map(ms => ({ ms, ref: String(ms) })),
});

const queueOf = (tracks, loop) => ({
  programme: 'heard',
  loop,
  items: asLastTrack(
    tracks.flatMap((items, part) => asTrack(items, { part: String(part) })),
  ),
});

// Two narrated chapters, then one of two verses that are an item each.
export const CHAPTERS = queueOf(
  [
    [audio(50000, 3000, 10000, 11000, 40000)],
    [audio(70000, 3000, 30000)],
    [audio(4000, 0), audio(6000, 0)],
  ],
  false,
);

// Three verses with a pause of 20 s after each.
export const RADIO = queueOf(
  [5000, 6000, 7000].map(ms => [audio(ms, 0), pauseItem(20000)]),
  true,
);
