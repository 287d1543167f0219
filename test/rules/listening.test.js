import fc from 'fast-check';
import { createQueuePlayer } from '../../src/device/sound/queuePlayer.js';
import { audioPrefs } from '../../src/rules/collections/listening.js';
import {
  speechItems,
  splitSentences,
  wordAt,
} from '../../src/rules/listening/items.js';
import { skipFrom } from '../../src/rules/listening/skip.js';
import { cases as stories } from '../native/logic/queuePlayer/suite.js';
import { cases as skips } from '../native/logic/skip/suite.js';

test.each(skips)('skip: $name', ({ input, expected }) => {
  const target = skipFrom(
    input.queue,
    input.place,
    input.skip,
    input.direction,
  );
  expect(target && [target.index, target.positionMs]).toEqual(expected);
});

test.each(stories)('$name', async ({ input, expected }) => {
  let [sounding, now, finishes] = [null, 0, 0];
  const player = createQueuePlayer({
    now: () => now,
    playItem: (item, playing) => {
      sounding = playing;
      return () => (sounding = null);
    },
  });
  const actions = {
    ...player,
    speed: speed => player.setPrefs({ speed, skip: 'verse' }),
    sleepAt: at => player.setSleep({ at, afterTrack: false }),
    sleepAfterTrack: () => player.setSleep({ at: null, afterTrack: true }),
    progress: ms => sounding.onProgress((now = ms)),
    end: () => sounding.onEnd(),
    fail: () => sounding.onFail('unplayable'),
  };
  await player.load(input.queue, { index: 0, positionMs: 0 });

  const states = [];
  for (const step of input.steps) {
    const [action, number] = step.split(' ');
    await actions[action](Number(number));
    const { status, item, positionMs } = await player.getState();
    const index = input.queue.items.indexOf(item);
    finishes += (await player.takeFinished()).length;
    states.push(
      [status, index, positionMs, sounding?.rate ?? 0, finishes].join(' '),
    );
  }
  expect(states).toEqual(expected);
});

test.each([
  [0.1, 0.5],
  [1.3, 1.25],
  [9, 2],
])('a speed of %d becomes %d', (speed, kept) => {
  expect(audioPrefs.schema.parse({ speed, skip: 's30' }).speed).toBe(kept);
});

test('a sentence does not end at an initial or inside a cry', () => {
  expect(
    splitSentences('C. H. Spurgeon wrote it. “Is it so?” Oh! how true it is.'),
  ).toEqual(['C. H. Spurgeon wrote it.', '“Is it so?”', 'Oh! how true it is.']);
});

test('the voice gets all of any text, in pieces that it can take', () => {
  const piece = fc.constantFrom('grace', ' ', ', ', '\n', 'å', 'x'.repeat(450));
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 400, size: 'max' }), pieces => {
      const texts = speechItems(pieces.join(''), 'en').map(item => item.text);
      const letters = list => list.join('').replace(/\s/g, '');
      expect(letters(texts)).toBe(letters(pieces));
      expect(texts.filter(text => !text || text.length > 402)).toEqual([]);
    }),
    { seed: 23, numRuns: 50 },
  );
});

test('every word is current in its turn', () => {
  const [item] = speechItems('The LORD is my shepherd.', 'en');
  const words = Array.from({ length: item.durationMs + 1 }, (_, ms) => {
    const { start, end } = wordAt(item, ms);
    return item.text.slice(start, end);
  });
  expect([...new Set(words)]).toEqual(item.text.split(' '));
});
