// Some browsers list their voices a moment after they are first asked.
const LIST_WAIT_MS = 1000;

let listed = null;

const whenListed = () =>
  (listed ??= new Promise(resolve => {
    speechSynthesis.addEventListener('voiceschanged', resolve, { once: true });
    setTimeout(resolve, speechSynthesis.getVoices().length ? 0 : LIST_WAIT_MS);
  }));

/** A voice for the language that runs on this device, so that no text leaves it. */
export const findVoice = async language => {
  if (!window.speechSynthesis) {
    return undefined;
  }
  await whenListed();
  const voices = speechSynthesis
    .getVoices()
    .filter(voice => voice.localService)
    .filter(voice => voice.lang.split(/[-_]/)[0] === language);
  return (
    voices.find(voice => voice.default) ??
    voices.find(voice => voice.lang === navigator.language) ??
    voices[0]
  );
};

export const hasVoice = async language => Boolean(await findVoice(language));
