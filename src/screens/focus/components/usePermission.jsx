import { useState } from 'react';
import { useApp } from '../../../context/AppContext';
import { useToast } from '../../../context/ToastContext';
import DisclosureSheet from './DisclosureSheet';

/** `whenAllowed(action)` gets the system's permission first. Render `sheet` too. */
export const usePermission = () => {
  const toast = useToast();
  const { focus } = useApp();
  const [held, setHeld] = useState(null);
  const [hasAsked, setHasAsked] = useState(false);

  const ask = async action => {
    await focus.askPermission().finally(() => setHasAsked(true));
    await action?.();
  };

  const whenAllowed = action => {
    const { system, permission } = focus.getState();
    const onAgree = () => ask(action).catch(toast.error);
    return system === 'accessibility' && permission !== 'granted'
      ? setHeld({ onAgree })
      : onAgree();
  };

  return {
    whenAllowed,
    hasAsked,
    sheet: held && <DisclosureSheet {...held} onClose={() => setHeld(null)} />,
  };
};
