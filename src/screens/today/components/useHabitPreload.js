import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { HABIT_SCREENS } from '../../../constants/habits.js';
import { useApp } from '../../../context/AppContext';
import { useSpareMoments } from '../../../context/useSpareMoments.js';
import { isBrowser } from '../../../device/links';
import { QUIET_HABITS } from './quietHabits.js';

// Between the moments in which the tabs are drawn.
const FIRST_AFTER_MS = 950;

/**
 * In a browser, draws the screens of today's undone readings and journal ahead of time.
 * Opening one of several reorders them, which a phone's native stack takes for a removal:
 * https://github.com/software-mansion/react-native-screens/issues/2578
 */
export const useHabitPreload = () => {
  const navigation = useNavigation();
  const { habits, vault } = useApp();
  const isUnlocked = useStore(vault, state => state.status === 'unlocked');
  const pending = useStore(
    habits,
    useShallow(state => state.pending),
  );

  const listJobs = useCallback(
    () =>
      pending
        .filter(kind => isBrowser && kind in QUIET_HABITS)
        .filter(kind => isUnlocked || kind !== 'gratitude')
        .map(kind => () => navigation.preload(...HABIT_SCREENS[kind])),
    [navigation, pending, isUnlocked],
  );

  useSpareMoments(listJobs, FIRST_AFTER_MS);
};
