import { createElement } from 'react';
import { act, create } from 'react-test-renderer';
import { MINUTE_MS } from '../../src/constants/time.js';
import { startRecording } from '../../src/device/recorder.web.js';
import { useRecorder } from '../../src/screens/listening/components/useRecorder.js';

jest.mock('../../src/device/recorder', () =>
  jest.requireActual('../../src/device/recorder.web.js'),
);

const AAC = 'audio/mp4;codecs=mp4a.40.2';

/** A browser that records WebM unless asked for one of its other `formats`. */
const standInBrowser = formats => {
  const microphone = { stop: jest.fn() };
  const getUserMedia = async () => ({ getTracks: () => [microphone] });
  global.navigator = { mediaDevices: { getUserMedia } };
  global.MediaRecorder = class {
    static isTypeSupported = type => formats.includes(type);
    constructor(stream, { mimeType }) {
      microphone.format = mimeType ?? 'audio/webm';
    }
    start() {}
    stop() {
      this.ondataavailable({ data: new Blob([], { type: microphone.format }) });
    }
  };
  return microphone;
};

afterEach(() => jest.useRealTimers());

test.each([
  [['audio/mp4', AAC], AAC, 'audio/mp4'],
  [['audio/mp4'], 'audio/mp4', 'audio/mp4'],
  [[], 'audio/webm', 'audio/webm'],
])('a browser that offers %j records %s', async (formats, format, type) => {
  const microphone = standInBrowser(formats);
  const finish = await startRecording();
  expect([microphone.format, (await finish()).type]).toEqual([format, type]);
});

test('a recording stops by itself at ten minutes, and is kept', async () => {
  Object.assign(global, {
    IS_REACT_ACT_ENVIRONMENT: true,
    IS_REACT_NATIVE_TEST_ENVIRONMENT: true,
  });
  jest.useFakeTimers();
  const microphone = standInBrowser([AAC]);
  const Recorder = () => createElement('recorder', useRecorder());
  const root = await act(async () => create(createElement(Recorder)));
  const recorder = () => root.toJSON().props;
  const pass = ms => act(async () => jest.advanceTimersByTime(ms));

  await act(recorder().start);
  await pass(10 * MINUTE_MS - 1000);
  expect(recorder()).toMatchObject({ isRecording: true, take: null });

  await pass(1000);
  expect(recorder()).toMatchObject({
    isRecording: false,
    take: { durationMs: 10 * MINUTE_MS },
  });
  expect(microphone.stop).toHaveBeenCalledTimes(1);
});
