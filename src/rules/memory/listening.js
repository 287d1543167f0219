import { Refusal } from '../Refusal.js';

const LOCALES = { en: 'en-US', es: 'es-ES', sv: 'sv-SE' };

/** The locale in which to listen for a text: the device's own accent where it fits. */
export const localeFor = (language, deviceLocale) =>
  deviceLocale.startsWith(`${language}-`) ? deviceLocale : LOCALES[language];

/**
 * Recognisers stop at every pause. This starts one again until `stop()`, which
 * resolves all that was heard. `listenOnce({onText, onEnd})` hears one stretch of
 * speech and gives `{stop, cancel}`; `onEnd` gets "denied" or "failed" on a failure.
 */
export const keepListening = (listenOnce, { onText, onError }) => {
  const stretches = [];
  const transcript = () => stretches.filter(Boolean).join(' ');
  let recogniser;
  let finish;
  let isOver = false;

  const cancel = () => {
    isOver = true;
    recogniser.cancel();
  };

  const listen = () => {
    const index = stretches.push('') - 1;
    recogniser = listenOnce({
      onText: text => {
        // Some recognisers close a stretch with an empty result.
        stretches[index] = text.trim() || stretches[index];
        onText(transcript());
      },
      onEnd: failure => {
        if (isOver) {
          return;
        }
        if (finish) {
          cancel();
          finish(transcript());
        } else if (failure) {
          cancel();
          onError(new Refusal(`memory.speech.${failure}`));
        } else {
          listen();
        }
      },
    });
  };
  listen();

  return {
    cancel,
    stop: () =>
      new Promise(resolve => {
        if (isOver) {
          resolve(transcript());
        } else {
          finish = resolve;
          recogniser.stop();
        }
      }),
  };
};
