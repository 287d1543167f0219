import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useApp } from '../../context/AppContext';
import { useToast } from '../../context/ToastContext';

const WHILE_SHOWN_MS = 20000;

/** The groups store's state, kept fresh while the screen shows, and how fetching goes. */
export const useGroups = () => {
  const { groups } = useApp();
  const { error, isFetched, refetch } = useQuery({
    queryKey: ['groups'],
    queryFn: () => groups.refresh().then(() => null),
    enabled: useIsFocused(),
    refetchInterval: WHILE_SHOWN_MS,
    // The store looks by itself whenever the app comes to the front.
    refetchOnWindowFocus: false,
  });
  return { ...useStore(groups), error, isFetched, refetch };
};

/** Whether a request was unread when it was shown. Showing it clears its group's badge. */
export const useIsNew = ({ id, groupId }) => {
  const { groups } = useApp();
  const toast = useToast();
  const isFocused = useIsFocused();
  const isUnread = useStore(groups, state => state.unread.includes(id));
  const [newId, setNewId] = useState(null);

  useEffect(() => {
    if (isUnread && isFocused) {
      setNewId(id);
      groups.markSeen(groupId).catch(toast.error);
    }
  }, [groups, toast, isUnread, isFocused, id, groupId]);

  return newId === id;
};
