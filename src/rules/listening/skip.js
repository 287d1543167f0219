// A place in a queue is {index, positionMs}; null is past its end. The Swift and
// Kotlin twins of this file pass the same cases, in test/native/logic/skip.

// Later than this into a verse or chapter, going back returns to its start.
const RESTART_AFTER_MS = 2000;

/** The seconds that a skip setting names; null for `verse` and `chapter`. */
export const secondsOf = skip => Number(skip.slice(1)) || null;

// When each item starts on the queue's clock, and last when the queue ends.
const startsOf = items => {
  const starts = [0];
  items.forEach((item, index) => starts.push(starts[index] + item.durationMs));
  return starts;
};

const placeAt = (starts, ms) => {
  const index = starts.findLastIndex(start => start <= ms);
  return index === starts.length - 1
    ? null
    : { index, positionMs: ms - starts[index] };
};

/** The place so many milliseconds on, or back, across items. */
export const moveBy = ({ items, loop }, { index, positionMs }, ms) => {
  const starts = startsOf(items);
  const target = Math.max(starts[index] + positionMs + ms, 0);
  return placeAt(starts, loop ? target % starts.at(-1) : target);
};

/** Where a skip button leads. `direction` is 1 or -1. */
export const skipFrom = (queue, place, skip, direction) => {
  const seconds = secondsOf(skip);
  if (seconds) {
    return moveBy(queue, place, direction * seconds * 1000);
  }
  const { items, loop } = queue;
  const starts = startsOf(items);
  const stops = items.flatMap((item, index) => {
    if (skip === 'verse') {
      return item.marks.map(mark => starts[index] + mark.ms);
    }
    return item.part === items[index - 1]?.part ? [] : [starts[index]];
  });
  const now = starts[place.index] + place.positionMs;
  const current = stops.findLastIndex(stop => stop <= now);
  const restarts = direction < 0 && now - stops[current] > RESTART_AFTER_MS;
  const target = restarts ? current : current + direction;

  if (target < 0) {
    return placeAt(starts, (loop && stops.at(-1)) || 0);
  }
  if (target >= stops.length) {
    return loop ? placeAt(starts, 0) : null;
  }
  return placeAt(starts, stops[target]);
};
