import { Refusal } from '../Refusal.js';

const LOCALES = { en: 'en-US', es: 'es-ES', sv: 'sv-SE' };

// A recogniser that is stopped between two stretches may never answer.
const LAST_WORDS_MS = 3000;

/**
 * Finds `{locale, status}` for a text's language: the device's own accent where
 * it can be recognised, or else the language's commonest.
 */
export const findSupport = async (getSupport, language, deviceLocale) => {
  const own = deviceLocale.startsWith(`${language}-`) && deviceLocale;
  for (const locale of new Set([own, LOCALES[language]].filter(Boolean))) {
    const status = await getSupport(locale).catch(() => 'unavailable');
    if (status !== 'unavailable') {
      return { locale, status };
    }
  }
  return { status: 'unavailable' };
};

/**
 * Recognisers stop at every pause. This starts one again until `stop()`, which
 * resolves all that was heard. `listenOnce({onText, onEnd})` hears one stretch of
 * speech and gives `{stop, cancel}`; `onEnd` gets the kind of failure, if any.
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
          finish();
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
        const timer = setTimeout(() => finish(), LAST_WORDS_MS);
        finish = () => {
          clearTimeout(timer);
          cancel();
          resolve(transcript());
        };
        recogniser.stop();
      }),
  };
};
