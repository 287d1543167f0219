import { useEffect } from 'react';
import { useApp } from '../../context/AppContext';

/** Opens the module of a reminder that is tapped. */
export const useReminderTaps = navigation => {
  const { notifications } = useApp().device;
  useEffect(
    () => notifications.onTap(screen => navigation.navigate(...screen)),
    [notifications, navigation],
  );
};
