import { useNavigation } from '@react-navigation/native';
import { HABIT_SCREENS } from '../../../constants/habits.js';
import { ROUTES } from '../../../constants/routes.js';
import { useApp } from '../../../context/AppContext';
import { useToast } from '../../../context/ToastContext';
import * as statuses from '../statuses/index.js';

const useNoStatus = () => undefined;

// The walk passes the journal's calendar by.
const WALK_SCREENS = { ...HABIT_SCREENS, gratitude: [ROUTES.journalEditor] };

/**
 * How a habit's work stands today, with `open` to go and do it, and `walkTo` to do
 * so as a step of the walk. `kind` must not change.
 */
export const useHabitWork = kind => {
  const navigation = useNavigation();
  const toast = useToast();
  const { habits, walk } = useApp();
  const useStatus = statuses[kind] ?? useNoStatus;
  const status = useStatus() ?? {};

  const openOne = (screens, onLogged) => {
    if (status.isNothingDue && habits.getState().pending.includes(kind)) {
      habits.complete(kind).catch(toast.error).then(onLogged);
    } else {
      navigation.navigate(...screens[kind]);
    }
  };

  const walkTo = () => {
    walk.open(kind);
    openOne(WALK_SCREENS, walk.comeBack);
  };

  return { status, open: () => openOne(HABIT_SCREENS), walkTo };
};
