// Without `processLocally` a browser sends the sound to its maker, so an older
// one counts as having no recognition.
const onDevice = locale => ({ langs: [locale], processLocally: true });

const SUPPORT = {
  available: 'ready',
  downloadable: 'needsDownload',
  downloading: 'needsDownload',
};

// Chromium without its browser round it, as in an embedded shell, has the call
// but no recogniser, and crashes the page that asks.
const isBareChromium = () => 'userAgentData' in navigator && !window.chrome;

export const getSupport = async locale => {
  const status =
    !isBareChromium() &&
    (await window.SpeechRecognition?.available?.(onDevice(locale)));
  if (!SUPPORT[status]) {
    return 'unavailable';
  }
  const { state } = await navigator.permissions.query({ name: 'microphone' });
  return state === 'denied' ? 'denied' : SUPPORT[status];
};

// The browser asks by itself when listening starts.
export const requestPermission = async () => true;

export const downloadLanguage = locale =>
  window.SpeechRecognition.install(onDevice(locale));

export const listenOnce = (locale, { onText, onEnd }) => {
  let failure;
  const recognition = Object.assign(new window.SpeechRecognition(), {
    lang: locale,
    processLocally: true,
    continuous: true,
    interimResults: true,
    onresult: ({ results }) =>
      onText(Array.from(results, result => result[0].transcript).join(' ')),
    onerror: ({ error }) => {
      if (error !== 'no-speech') {
        failure = error === 'not-allowed' ? 'denied' : 'failed';
      }
    },
    onend: () => onEnd(failure),
  });
  recognition.start();
  return { stop: () => recognition.stop(), cancel: () => recognition.abort() };
};
