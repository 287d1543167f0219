import { faPlay } from '@fortawesome/free-solid-svg-icons';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/common/Button';
import { useApp } from '../../../context/AppContext';
import { useHabitWork } from './useHabitWork.js';

const NextHabit = ({ kind, label, opensAtOnce, onOpen }) => {
  const { open } = useHabitWork(kind);
  const begin = () => {
    onOpen();
    open();
  };
  useEffect(() => {
    if (opensAtOnce) {
      begin();
    }
  });

  return (
    <Button
      kind="white"
      compact
      icon={faPlay}
      label={label}
      onPress={begin}
      className="-mb-1 mt-2 self-start"
    />
  );
};

/**
 * Leads through the day's habits. Coming back with one finished opens the `next`;
 * coming back without finishing it ends the run.
 */
const BeginButton = ({ next, hasBegun }) => {
  const { t } = useTranslation();
  const { habits } = useApp();
  const opened = useRef(null);
  const [goesOn, setGoesOn] = useState(false);

  useFocusEffect(
    useCallback(() => {
      const goOnIfDone = () => {
        if (
          opened.current &&
          !habits.getState().pending.includes(opened.current)
        ) {
          opened.current = null;
          setGoesOn(true);
        }
      };
      goOnIfDone();
      opened.current = null;
      // A habit with nothing due is logged without leaving Today.
      return habits.subscribe(goOnIfDone);
    }, [habits]),
  );

  const noteOpened = () => {
    opened.current = next;
    setGoesOn(false);
  };

  return (
    <NextHabit
      key={next}
      kind={next}
      label={t(hasBegun ? 'today.carryOn' : 'today.begin')}
      opensAtOnce={goesOn}
      onOpen={noteOpened}
    />
  );
};

export default BeginButton;
