import { openLibraryShelf, openShelves } from '../../../content/openShelves.js';
import { addToneNarration } from '../../../dev/toneNarration.js';
import { expect } from './fixtures.js';

const BEREAN = ['bsb', 'bsb-narration', 'bsb-samples'];
const hasSamples = BEREAN.every(openLibraryShelf().find);

// Psalms 23 and 24 are the real recordings where those are built, and tones otherwise.
export const NARRATED_PACKS = hasSamples ? BEREAN.join() : 'core';
export const NARRATED_BIBLE = hasSamples ? 'bsb' : 'web';

/** Sees that the two psalms are narrated, and gives the second at which each verse of Psalm 23 starts. */
export const narratePsalms = async ({ folder }) => {
  if (!hasSamples) {
    await addToneNarration(folder);
  }
  const id = hasSamples ? 'bsb-narration' : 'web-audio';
  const shelves = await openShelves({ DATA_DIR: folder });
  const pack = await shelves.find(shelf => shelf.find(id)).open(id);
  return (await pack.read('PSA.23')).map(([, startMs]) => startMs / 1000);
};

/** Keeps the Media Session handlers where `pressOnLockScreen` finds them, from the next page load. */
export const watchLockScreen = page =>
  page.addInitScript(() => {
    const { mediaSession } = navigator;
    const register = mediaSession.setActionHandler.bind(mediaSession);
    window.lockScreen = {};
    mediaSession.setActionHandler = (action, handler) => {
      window.lockScreen[action] = handler;
      register(action, handler);
    };
  });

export const pressOnLockScreen = (page, action, details) =>
  page.evaluate(event => window.lockScreen[event.action](event), {
    action,
    ...details,
  });

export const nowPlaying = page =>
  page.evaluate(() => {
    const { metadata, playbackState } = navigator.mediaSession;
    return `${metadata?.title}, ${playbackState}`;
  });

/** Hides the page and stops its timers, as a locked phone does. It needs an installed clock. */
export const lockPhone = async page => {
  const now = await page.evaluate(() => {
    Object.defineProperties(document, {
      hidden: { value: true },
      visibilityState: { value: 'hidden' },
    });
    document.dispatchEvent(new Event('visibilitychange'));
    return Date.now();
  });
  await page.clock.pauseAt(now + 3000);
};

export const readSound = page =>
  page
    .locator('#player video')
    .evaluate(({ currentTime, paused, playbackRate, src }) => ({
      currentTime,
      paused,
      playbackRate,
      src,
    }));

export const expectSound = async page => {
  await expect.poll(async () => (await readSound(page)).paused).toBe(false);
  const { currentTime } = await readSound(page);
  await expect
    .poll(async () => (await readSound(page)).currentTime)
    .not.toBe(currentTime);
};

/** A stand-in for the browser's voices, from the next page load. `window.spoken` lists what they say. */
export const addVoices = page =>
  page.addInitScript(() => {
    let timer;
    window.spoken = [];
    window.SpeechSynthesisUtterance = function (text) {
      this.text = text;
    };
    Object.assign(speechSynthesis, {
      getVoices: () => [
        { name: 'Cloud', lang: 'en-US', localService: false, default: true },
        { name: 'Local', lang: 'en-GB', localService: true },
      ],
      cancel: () => clearInterval(timer),
      speak: utterance => {
        window.spoken.push(`${utterance.voice.name}: ${utterance.text}`);
        const words = utterance.text.matchAll(/\S+/g);
        timer = setInterval(() => {
          const word = words.next().value;
          return word
            ? utterance.onboundary({ charIndex: word.index })
            : utterance.onend();
        }, 200);
      },
    });
  });

/** A browser with no voice, whatever the machine has installed. */
export const removeVoices = page =>
  page.addInitScript(() => {
    speechSynthesis.getVoices = () => [];
  });
