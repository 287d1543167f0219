import { StackActions, useNavigation } from '@react-navigation/native';

/** Opens a screen on top, even of its own kind, so that Back retraces each reference followed. */
export const usePush = () => {
  const navigation = useNavigation();
  return (route, params) =>
    navigation.dispatch(StackActions.push(route, params));
};
