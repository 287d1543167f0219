import { faPlay } from '@fortawesome/free-solid-svg-icons';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import Button from '../../../components/common/Button';
import { useApp } from '../../../context/AppContext';
import { useHabitWork } from './useHabitWork.js';

/** Walks to the `next` habit, by itself once the walk is under way. `next` must not change. */
const BeginButton = ({ next, hasBegun }) => {
  const { t } = useTranslation();
  const goesOn = useStore(useApp().walk, state => state.goesOn);
  const { walkTo } = useHabitWork(next);

  useEffect(() => {
    if (goesOn) {
      walkTo();
    }
  });

  return (
    <Button
      kind="white"
      compact
      icon={faPlay}
      label={t(hasBegun ? 'today.carryOn' : 'today.begin')}
      onPress={walkTo}
      className="-mb-1 mt-2 self-start"
    />
  );
};

export default BeginButton;
