import { useState } from 'react';
import { useOnce } from '../../../components/memory/useOnce.js';

/** Guessing until `answer` is found. `tileFor(option)` gives that option's ChoiceTile its props. */
export const useGuesses = (answer, onSolved) => {
  const [tried, setTried] = useState([]);
  const isSolved = tried.includes(answer);
  useOnce(isSolved, onSolved);

  const tileFor = option => ({
    verdict: tried.includes(option) && (option === answer ? 'right' : 'wrong'),
    disabled: isSolved && option !== answer,
    onPress: () => setTried([...tried, option]),
  });

  return { isSolved, tileFor };
};
