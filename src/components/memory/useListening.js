import { useEffect, useRef, useState } from 'react';
import { useApp } from '../../context/AppContext';
import { listenOnce, requestPermission } from '../../device/recognition';
import { Refusal } from '../../rules/Refusal.js';
import { keepListening } from '../../rules/memory/listening.js';

/** The microphone, from `start()` until `stop()` resolves the transcript or the screen closes. */
export const useListening = ({ locale, recheck }) => {
  const { player } = useApp();
  const [isListening, setIsListening] = useState(false);
  const [heard, setHeard] = useState('');
  const [error, setError] = useState(null);
  const session = useRef(null);

  useEffect(() => {
    if (!isListening) {
      return undefined;
    }
    session.current = keepListening(handlers => listenOnce(locale, handlers), {
      onText: setHeard,
      onError: failure => {
        setError(failure);
        setIsListening(false);
        recheck();
      },
    });
    return session.current.cancel;
  }, [isListening, locale, recheck]);

  const start = async () => {
    // The microphone would hear it, and on iOS each takes over the audio session.
    await player.pause();
    const isAllowed = await requestPermission();
    setHeard('');
    setError(isAllowed ? null : new Refusal('memory.speech.denied'));
    setIsListening(isAllowed);
    if (!isAllowed) {
      recheck();
    }
  };

  const stop = async () => {
    const transcript = await session.current.stop();
    setIsListening(false);
    setError(transcript ? null : new Refusal('memory.speech.heardNothing'));
    return transcript;
  };

  return { isListening, heard, error, start, stop };
};
