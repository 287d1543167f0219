import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

const subscribe = listener => {
  const subscriptions = ['keyboardDidShow', 'keyboardDidHide'].map(event =>
    Keyboard.addListener(event, listener),
  );
  return () => subscriptions.forEach(subscription => subscription.remove());
};

export const useIsKeyboardShown = () =>
  useSyncExternalStore(subscribe, () => Keyboard.isVisible());
