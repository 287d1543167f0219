import {
  NativeEventEmitter,
  NativeModules,
  PermissionsAndroid,
  Platform,
} from 'react-native';

const { StreamsideSpeech } = NativeModules;

// Android tells a refusal from a question never asked only in its answer.
let wasRefused = false;

const mayRecord = () =>
  PermissionsAndroid.check(PermissionsAndroid.PERMISSIONS.RECORD_AUDIO);

/** Whether speech can be recognised on this device: ready, needsDownload, denied or unavailable. */
export const getSupport = async locale =>
  wasRefused && !(await mayRecord())
    ? 'denied'
    : StreamsideSpeech.getSupport(locale);

export const requestPermission = async () => {
  if (Platform.OS === 'ios') {
    return StreamsideSpeech.requestPermission();
  }
  await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.RECORD_AUDIO);
  wasRefused = !(await mayRecord());
  return !wasRefused;
};

export const downloadLanguage = locale =>
  StreamsideSpeech.downloadLanguage(locale);

/** Hears one stretch of speech, up to a pause. See rules/memory/listening.js. */
export const listenOnce = (locale, { onText, onEnd }) => {
  const events = new NativeEventEmitter(StreamsideSpeech);
  const unsubscribe = () => listeners.forEach(listener => listener.remove());
  const end = failure => {
    unsubscribe();
    onEnd(failure);
  };
  const listeners = [
    events.addListener('onTranscript', onText),
    events.addListener('onListeningEnd', end),
  ];
  StreamsideSpeech.startListening(locale).catch(() => end('failed'));

  return {
    stop: () => StreamsideSpeech.stopListening(),
    cancel: () => {
      unsubscribe();
      StreamsideSpeech.cancel();
    },
  };
};
