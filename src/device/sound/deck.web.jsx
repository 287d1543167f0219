import { createRef } from 'react';
import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';
import Video from 'react-native-video';
import { createWave } from '../../rules/listening/wave.js';

const LOOK_EVERY_MS = 40;
const WAITING_AFTER_MS = 500;
const GIVE_UP_AFTER_MS = 8000;
// A browser shows no lock-screen controls for a file of a few seconds.
const SPARE_SILENCE_MS = 30000;

// The player has a root of its own, so that it outlives every screen.
const host = document.body.appendChild(document.createElement('div'));
host.id = 'player';
host.hidden = true;
const video = createRef();
flushSync(() => createRoot(host).render(<Video ref={video} paused />));
const element = video.current.nativeHtmlVideoRef.current;
let silence = { durationMs: 0 };

const load = uri => {
  if (uri !== element.getAttribute('src')) {
    flushSync(() => video.current.setSource({ uri }));
  } else if (element.error) {
    element.load();
  }
};

/**
 * Plays a stretch of a file, and gives its stop. A hidden page's timers are slowed,
 * so the element's own events also drive it.
 */
export const playClip = (
  { uri, startMs = 0, durationMs },
  { fromMs, rate, onProgress, onWaiting, onInterrupted, onEnd, onFail },
) => {
  load(uri);
  const listening = new AbortController();
  const { signal } = listening;
  const position = () => element.currentTime * 1000 - startMs;
  if (Math.abs(position() - fromMs) > 2 * LOOK_EVERY_MS) {
    element.currentTime = (startMs + fromMs) / 1000;
  }
  let last = { ms: position(), at: performance.now() };

  const look = () => {
    const ms = position();
    const stillFor = performance.now() - last.at;
    if (ms >= durationMs || element.ended) {
      onEnd();
    } else if (ms > last.ms && !element.seeking) {
      last = { ms, at: performance.now() };
      onProgress(Math.max(ms, fromMs));
    } else if (stillFor > GIVE_UP_AFTER_MS) {
      onFail('unplayable');
    } else if (stillFor > WAITING_AFTER_MS) {
      onWaiting();
    }
  };

  const timer = setInterval(look, LOOK_EVERY_MS);
  element.addEventListener('timeupdate', look, { signal });
  element.addEventListener('ended', look, { signal });
  element.addEventListener('error', () => onFail('unplayable'), { signal });
  element.playbackRate = rate;
  element.play().catch(error => {
    // Any other refusal also comes as an error event.
    if (!signal.aborted && error.name === 'NotAllowedError') {
      onInterrupted();
    }
  });
  // The browser pauses by itself for a call, or when headphones come out.
  element.addEventListener(
    'pause',
    () => element.paused && !element.ended && onInterrupted(),
    { signal },
  );

  return () => {
    listening.abort();
    clearInterval(timer);
    element.pause();
  };
};

/** Silence is played like any sound, so that it needs no timer and holds the lock screen. */
export const playSilence = (durationMs, playing) => {
  if (silence.durationMs < durationMs) {
    URL.revokeObjectURL(silence.uri);
    const length = durationMs + SPARE_SILENCE_MS;
    const file = new Blob([createWave(length).bytes], { type: 'audio/wav' });
    silence = { durationMs: length, uri: URL.createObjectURL(file) };
  }
  return playClip({ uri: silence.uri, durationMs }, playing);
};
