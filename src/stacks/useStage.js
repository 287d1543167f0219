import { useStore } from 'zustand';
import { useApp } from '../context/AppContext';

/** How far the user is: signedOut, firstSync, setup or ready. */
export const useStage = () => {
  const { session, sync, habits } = useApp();
  const hasPulled = useStore(sync ?? session, state => state.hasPulled);
  const isSetUp = useStore(habits ?? session, state => state.isSetUp);

  if (!sync) {
    return 'signedOut';
  }
  // A new device pulls first, or it would offer setup to someone who has done it.
  if (!hasPulled) {
    return 'firstSync';
  }
  return isSetUp ? 'ready' : 'setup';
};
