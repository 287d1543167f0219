import { NativeModules } from 'react-native';

const { StreamsideVoice } = NativeModules;

/** Whether a voice for the language runs on this device, with no network. */
export const hasVoice = language => StreamsideVoice.hasVoice(language);
