import { DeviceEventEmitter, NativeModules } from 'react-native';

// Only Android has this module. On iOS the window's width decides the layout.
const { StreamsideFold } = NativeModules;

/** The hinge, `{orientation, separating, x, y, width, height}` in points, or null. */
export const getFold = async () => StreamsideFold?.getFold() ?? null;

export const onFold = listener => {
  const subscription = DeviceEventEmitter.addListener('onFold', listener);
  return () => subscription.remove();
};
