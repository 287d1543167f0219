import { createContext } from 'react';
import { usePainted } from './usePainted.js';

export const ClosedContext = createContext(false);

/** A large sheet is slow to take down. In here it vanishes first, and goes a frame later. */
const QuickClosing = ({ children: sheet }) => {
  const last = usePainted(sheet);
  return (
    <ClosedContext.Provider value={!sheet}>
      {sheet || last}
    </ClosedContext.Provider>
  );
};

export default QuickClosing;
