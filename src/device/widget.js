import { NativeModules } from 'react-native';

const { StreamsideWidget } = NativeModules;

export const widget = {
  setDays: document => StreamsideWidget.setDays(JSON.stringify(document)),
};
