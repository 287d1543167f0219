import { useNavigation } from '@react-navigation/native';
import { HABIT_SCREENS } from '../../../constants/habits.js';
import { useApp } from '../../../context/AppContext';
import { useToast } from '../../../context/ToastContext';
import * as statuses from '../statuses/index.js';

const useNoStatus = () => undefined;

/** How a habit's work stands today, and `open` to go and do it. `kind` must not change. */
export const useHabitWork = kind => {
  const navigation = useNavigation();
  const toast = useToast();
  const { habits } = useApp();
  const useStatus = statuses[kind] ?? useNoStatus;
  const status = useStatus() ?? {};

  const open = () => {
    if (status.isNothingDue && habits.getState().pending.includes(kind)) {
      habits.complete(kind).catch(toast.error);
    } else {
      navigation.navigate(...HABIT_SCREENS[kind]);
    }
  };

  return { status, open };
};
