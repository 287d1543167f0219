import { useFocusEffect } from '@react-navigation/native';
import { useStore } from 'zustand';
import { useApp } from '../../../context/AppContext';
import { nextHabit } from '../../../rules/habits/nextHabit.js';

/** The habit that the walk opens next. It also tells the walk when Today is back in front. */
export const useNextHabit = () => {
  const { habits, walk, clock } = useApp();
  const pending = useStore(habits, state => state.pending);
  const putOff = useStore(walk, state => state.putOff);
  const hour = useStore(clock, state => state.hour);
  useFocusEffect(walk.comeBack);

  return nextHabit(pending, putOff, hour);
};
