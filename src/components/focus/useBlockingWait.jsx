import { useState } from 'react';
import { useApp } from '../../context/AppContext';
import WaitSheet from './WaitSheet';

/**
 * For actions that could lift blocking early. `afterWait(label, action)` runs the
 * action at once unless blocking is active. Render `waitSheet` beside the control.
 */
export const useBlockingWait = () => {
  const { focus } = useApp();
  const [held, setHeld] = useState(null);

  return {
    afterWait: (label, onConfirm) =>
      focus.getState().phase === 'open'
        ? onConfirm()
        : setHeld({ label, onConfirm }),
    waitSheet: held && <WaitSheet {...held} onClose={() => setHeld(null)} />,
  };
};
