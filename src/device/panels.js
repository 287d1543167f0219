import { AccessibilityInfo, BackHandler } from 'react-native';

/** Takes over Android's back button until the function that it gives is called. */
export const onDismissKey = dismiss => {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    dismiss();
    return true;
  });
  return () => subscription.remove();
};

/** Moves a screen reader to a panel that has just opened. */
export const takeFocus = panel => {
  AccessibilityInfo.sendAccessibilityEvent(panel, 'focus');
};
