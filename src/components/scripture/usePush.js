import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Opens a screen on top, even of its own kind, so that Back retraces each reference followed. */
export const usePush = () => {
  const navigation = useNavigation();
  return useCallback(
    (route, params) => navigation.dispatch(StackActions.push(route, params)),
    [navigation],
  );
};
