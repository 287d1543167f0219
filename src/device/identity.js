import { Platform } from 'react-native';

/** How this device appears in the account's list of devices. */
export const deviceName = Platform.select({
  ios: Platform.isPad ? 'iPad' : 'iPhone',
  android: Platform.constants.Model,
});
