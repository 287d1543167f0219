import * as fs from '@dr.pogodin/react-native-fs';
import { NativeModules, PermissionsAndroid, Platform } from 'react-native';
import Sound, {
  AudioEncoderAndroidType,
  OutputFormatAndroidType,
} from 'react-native-nitro-sound';
import { toByteArray } from 'react-native-quick-base64';
import { Refusal } from '../rules/Refusal.js';

const { StreamsideVoice } = NativeModules;

// AAC in MP4 plays everywhere, and ten minutes of it are 5 MB.
const FORMAT = {
  AudioEncoderAndroid: AudioEncoderAndroidType.AAC,
  OutputFormatAndroid: OutputFormatAndroidType.MPEG_4,
  AVFormatIDKeyIOS: 'aac',
  AudioChannels: 1,
  AudioEncodingBitRate: 64000,
};

// Android tells of a refusal only in its answer to the question.
let isRefused = false;

export const isMicrophoneDenied = async () =>
  Platform.OS === 'ios'
    ? StreamsideVoice.isMicrophoneDenied()
    : isRefused &&
      !(await PermissionsAndroid.check(
        PermissionsAndroid.PERMISSIONS.RECORD_AUDIO,
      ));

/** Gives the function that stops, which resolves the take: `{uri, type, read, discard}`. */
export const startRecording = async () => {
  if (Platform.OS === 'android') {
    isRefused =
      (await PermissionsAndroid.request(
        PermissionsAndroid.PERMISSIONS.RECORD_AUDIO,
      )) !== PermissionsAndroid.RESULTS.GRANTED;
  }
  const path = `${fs.CachesDirectoryPath}/take-${Date.now()}.m4a`;
  await Sound.startRecorder(path, FORMAT).catch(cause => {
    throw new Refusal('listening.errors.noMicrophone', undefined, { cause });
  });

  return async () => {
    await Sound.stopRecorder();
    return {
      uri: `file://${path}`,
      type: 'audio/mp4',
      read: async () => toByteArray(await fs.readFile(path, 'base64')),
      discard: () => fs.unlink(path),
    };
  };
};
