import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useApp } from '../../../context/AppContext';

/**
 * The date that a reading shows, as state. A screen that was drawn ahead moves on
 * at midnight, but one that has been opened stays with its reader.
 */
export const useReadingDate = () => {
  const { clock } = useApp();
  const [date, setDate] = useState(clock.today);
  const wasOpened = useRef(false);

  useFocusEffect(
    useCallback(() => {
      wasOpened.current = true;
    }, []),
  );
  useEffect(
    () => clock.subscribe(({ today }) => wasOpened.current || setDate(today)),
    [clock],
  );

  return [date, setDate];
};
