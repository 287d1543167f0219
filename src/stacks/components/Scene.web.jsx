import { useEffect, useRef, useState } from 'react';

// A scene that starts out of sight gets this long to load and measure its content.
const WARM_UP_MS = 1000;

/**
 * A screen or tab, drawn from when it is first wanted or in front. While covered it
 * keeps its layout, so that it comes back at once. web/page.css has the classes.
 */
const Scene = ({ isInFront, isWanted, children }) => {
  const frame = useRef(null);
  const [stage, setStage] = useState('absent');
  if (isInFront && stage !== 'shown') {
    setStage('shown');
  } else if (isWanted && stage === 'absent') {
    setStage('warming');
  }

  useEffect(() => {
    if (stage === 'warming') {
      const timer = setTimeout(() => setStage('warm'), WARM_UP_MS);
      return () => clearTimeout(timer);
    }
    if (stage === 'warm') {
      // Measuring has the browser restyle the content now, and not on the first tap.
      frame.current.firstElementChild?.getBoundingClientRect();
    }
  }, [stage]);

  const hiding = stage === 'warming' ? 'invisible' : 'covered';
  return (
    <div
      ref={frame}
      aria-hidden={!isInFront}
      className={`scene ${isInFront ? '' : hiding}`}
    >
      {stage !== 'absent' && children}
    </div>
  );
};

export default Scene;
