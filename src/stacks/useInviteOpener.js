import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';
import { ROUTES } from '../constants/routes.js';
import { useApp } from '../context/AppContext';
import { useToast } from '../context/ToastContext';
import { watchLinks } from '../device/links';

const INVITE_SCREENS = { plan: ROUTES.joinPlan, group: ROUTES.joinGroup };

/**
 * Takes in invite links, and shows the waiting one in each stage that has its
 * screen. Gives the function to call when a stage's navigator is ready.
 */
export const useInviteOpener = navigator => {
  const { invites } = useApp();
  const toast = useToast();
  const invite = useStore(invites, state => state.pending);

  useEffect(
    () => watchLinks(url => invites.receive(url).catch(toast.error)),
    [invites, toast],
  );

  const open = useCallback(() => {
    const screen = INVITE_SCREENS[invite?.kind];
    if (
      navigator.isReady() &&
      navigator.getRootState()?.routeNames.includes(screen)
    ) {
      navigator.navigate(screen, invite.code && { code: invite.code }, {
        pop: true,
      });
    }
  }, [navigator, invite]);
  useEffect(open, [open]);

  return open;
};
