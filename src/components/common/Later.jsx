import { useEffect, useState } from 'react';

/** Mounts its children after `ms`. */
const Later = ({ ms, children }) => {
  const [isDue, setIsDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsDue(true), ms);
    return () => clearTimeout(timer);
  }, [ms]);

  return isDue && children;
};

export default Later;
