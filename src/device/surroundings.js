import { API_URL } from '@env';
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export const serverUrl = API_URL ?? '';

// Every row of a list may ask, and Hermes is slow to build a formatter.
let locale;
AppState.addEventListener('change', () => {
  locale = undefined;
});

export const getLocale = () =>
  (locale ??= Intl.DateTimeFormat().resolvedOptions().locale);

/** Calls back when the app returns to the foreground or the network comes back. */
export const onWake = listener => {
  const foreground = AppState.addEventListener(
    'change',
    state => state === 'active' && listener(),
  );
  const stopWatchingNetwork = NetInfo.addEventListener(
    ({ isConnected }) => isConnected && listener(),
  );
  return () => {
    foreground.remove();
    stopWatchingNetwork();
  };
};

// A phone runs one copy of the app, so there is nothing to claim.
export const claimDevice = async () => {};
