import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Slides the tab bar away for as long as the screen, if it is in a tab, asks. */
export const useTuckedTabBar = isTucked => {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      const tab = isTucked ? navigation.getParent() : null;
      tab?.setOptions({ isTucked: true });
      return () => tab?.setOptions({ isTucked: false });
    }, [navigation, isTucked]),
  );
};
