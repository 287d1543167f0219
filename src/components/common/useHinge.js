import { useEffect, useState } from 'react';
import { getFold, onFold } from '../../device/fold';

/** The fold that parts the window in two, as `getFold` gives it; null without one. */
export const useHinge = () => {
  const [fold, setFold] = useState(null);
  useEffect(() => {
    getFold().then(setFold);
    return onFold(setFold);
  }, []);
  return fold?.separating ? fold : null;
};
