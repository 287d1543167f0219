jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock.js'),
);
jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-nitro-image', () => ({}));
jest.mock('react-native-nitro-sound', () => ({
  AudioEncoderAndroidType: {},
  OutputFormatAndroidType: {},
}));
jest.mock('react-native-video', () => 'Video');
jest.mock('react-native-quick-base64', () => ({}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-view-shot', () => ({}));
jest.mock('react-native-vision-camera', () => ({
  useCameraDevice: () => ({}),
  useCameraPermission: () => ({ hasPermission: true }),
}));
// Nothing is measured under Jest, and FlashList draws only what it has measured.
jest.mock('@shopify/flash-list', () => ({
  FlashList: require('react-native').FlatList,
}));

Object.assign(require('react-native').NativeModules, {
  StreamsideSpeech: { getSupport: async () => 'ready' },
  StreamsideVoice: { isMicrophoneDenied: async () => false },
});
