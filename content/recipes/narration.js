import { readTimings, timingParts } from '../narration/readTimings.js';

// The source numbers the Bible's chapters straight through.
const SAMPLES = { 'PSA.23.mp3': 501, 'PSA.24.mp3': 502 };

export const readBereanTimings = async readSource =>
  readTimings(await readSource('audio-timings-bsb'));

export const bereanNarration = {
  id: 'bsb-narration',
  kind: 'narration',
  title: 'Berean Standard Bible audio',
  language: 'en',
  translation: 'bsb',
  narrator: 'Barry Hays',
  bundled: true,
  sources: ['audio-timings-bsb'],
  readParts: async readSource =>
    timingParts(await readBereanTimings(readSource)),
};

// The server unpacks these among the narration's files. No device installs them.
const bereanSamples = {
  id: 'bsb-samples',
  kind: 'recordings',
  title: 'Psalms 23 and 24, narrated',
  language: 'en',
  narration: bereanNarration.id,
  sources: ['audio-samples-bsb'],
  readParts: async readSource => {
    const files = await readSource('audio-samples-bsb');
    return Object.entries(SAMPLES).map(([name, number]) => [
      name,
      files.get(`audio_processed/${number}.mp3`),
    ]);
  },
};

export const recipes = [bereanNarration, bereanSamples];
