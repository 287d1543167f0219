// Without `processLocally` a browser sends the sound to its maker, so an older
// one counts as having no recognition.
const onDevice = locale => ({ langs: [locale], processLocally: true });

const SUPPORT = {
  available: 'ready',
  downloadable: 'needsDownload',
  downloading: 'needsDownload',
};

export const getSupport = async locale => {
  const status = await window.SpeechRecognition?.available?.(onDevice(locale));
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
