import { wordAt } from '../../rules/listening/items.js';
import { uriOf } from '../audioFiles.web';
import { findVoice } from '../voices.web';
import { playClip, playSilence } from './deck.web';

// A voice that takes this many times its estimate, and the spare, has stopped.
const SLOWEST_VOICE = 3;
const SPARE_MS = 8000;

const speak = (item, voice, playing) => {
  const { text, durationMs } = item;
  const { fromMs, rate, onProgress, onEnd, onFail } = playing;
  const { start } = wordAt(item, fromMs);
  const utterance = new SpeechSynthesisUtterance(text.slice(start));
  let wordMs = null;

  // Silence underneath holds the lock screen, and times a voice that reports no words.
  const stopSilence = playSilence(durationMs * SLOWEST_VOICE + SPARE_MS, {
    ...playing,
    onProgress: ms => onProgress(wordMs ?? ms),
    onEnd: () => onFail('noVoice'),
  });
  Object.assign(utterance, {
    voice,
    lang: voice.lang,
    rate,
    onboundary: ({ charIndex }) => {
      wordMs = (durationMs * (start + charIndex)) / text.length;
      onProgress(wordMs);
    },
    onend: onEnd,
    onerror: () => onFail('noVoice'),
  });
  speechSynthesis.speak(utterance);

  return () => {
    Object.assign(utterance, { onboundary: null, onend: null, onerror: null });
    speechSynthesis.cancel();
    stopSilence();
  };
};

/** Finds what an item needs, and gives the function that starts it. */
export const prepareItem = async item => {
  if (item.kind === 'audio') {
    const uri = (item.file && (await uriOf(item.file))) || item.uri;
    return playing => playClip({ ...item, uri }, playing);
  }
  if (item.kind === 'speech') {
    const voice = await findVoice(item.language);
    return playing =>
      voice ? speak(item, voice, playing) : playing.onFail('noVoice');
  }
  return playing => playSilence(item.durationMs, playing);
};
