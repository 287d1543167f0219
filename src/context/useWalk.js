import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import { useApp } from './AppContext';

/**
 * A module's part in the walk through the day's habits. `walkOn(otherwise?)` returns
 * to Today if the walk opened this habit and it is done, and else calls `otherwise`.
 */
export const useWalk = kind => {
  const navigation = useNavigation();
  const { walk } = useApp();

  return {
    isWalking: useStore(walk, state => state.opened === kind),
    walkOn: otherwise =>
      walk.hasFinished(kind) ? navigation.popToTop() : otherwise?.(),
  };
};
