import { Refusal } from '../rules/Refusal.js';

// An iPhone plays no WebM, so MP4 is taken wherever the browser can make it, AAC first.
const FORMATS = ['audio/mp4;codecs=mp4a.40.2', 'audio/mp4'];

export const isMicrophoneDenied = () =>
  navigator.permissions.query({ name: 'microphone' }).then(
    ({ state }) => state === 'denied',
    () => false,
  );

export const startRecording = async () => {
  const stream = await navigator.mediaDevices
    .getUserMedia({ audio: true })
    .catch(cause => {
      throw new Refusal('listening.errors.noMicrophone', undefined, { cause });
    });
  const recorder = new MediaRecorder(stream, {
    audioBitsPerSecond: 64000,
    mimeType: FORMATS.find(format => MediaRecorder.isTypeSupported(format)),
  });
  const recorded = new Promise(resolve => {
    recorder.ondataavailable = event => resolve(event.data);
  });
  recorder.start();

  return async () => {
    recorder.stop();
    const blob = await recorded;
    stream.getTracks().forEach(track => track.stop());
    const uri = URL.createObjectURL(blob);
    return {
      uri,
      type: blob.type.split(';')[0],
      read: async () => new Uint8Array(await blob.arrayBuffer()),
      discard: async () => URL.revokeObjectURL(uri),
    };
  };
};
