import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import Header from '../../components/common/Header';
import RowGroup from '../../components/common/RowGroup';
import Screen from '../../components/common/Screen';
import SwitchRow from '../../components/common/SwitchRow';
import { useBlockingWait } from '../../components/focus/useBlockingWait';
import ReminderNotice from '../../components/habits/ReminderNotice';
import { HABIT_ICONS } from '../../constants/habitIcons.js';
import { HABIT_KINDS } from '../../constants/habits.js';
import { useApp } from '../../context/AppContext';
import { useToast } from '../../context/ToastContext';
import ChosenHabit from './components/ChosenHabit';

const HabitSettings = () => {
  const { t } = useTranslation();
  const toast = useToast();
  const { habits } = useApp();
  const { afterWait, waitSheet } = useBlockingWait();
  const { chosen, pending } = useStore(habits);
  const others = HABIT_KINDS.filter(
    kind => !chosen.some(habit => habit.kind === kind),
  );
  const choose = list => habits.choose(list).catch(toast.error);

  const move = (habit, place) => {
    const rest = chosen.filter(other => other !== habit);
    choose([...rest.slice(0, place), habit, ...rest.slice(place)]);
  };

  const turnOff = habit => {
    const drop = () => choose(chosen.filter(other => other !== habit));
    return pending.includes(habit.kind)
      ? afterWait(t('focus.wait.dropHabit'), drop)
      : drop();
  };

  return (
    <Screen column="list" header={<Header title={t('settings.habits')} />}>
      {chosen.some(habit => habit.reminderTime) && <ReminderNotice />}
      {chosen.length > 0 && (
        <RowGroup title={t('habits.onToday')}>
          {chosen.map((habit, place) => (
            <ChosenHabit
              key={habit.kind}
              habit={habit}
              onMoveUp={place > 0 ? () => move(habit, place - 1) : undefined}
              onMoveDown={
                place < chosen.length - 1
                  ? () => move(habit, place + 1)
                  : undefined
              }
              onTurnOff={() => turnOff(habit)}
              onRemind={time =>
                habits.setReminder(habit.kind, time).catch(toast.error)
              }
            />
          ))}
        </RowGroup>
      )}
      {others.length > 0 && (
        <RowGroup title={t('habits.others')}>
          {others.map(kind => (
            <SwitchRow
              key={kind}
              icon={HABIT_ICONS[kind]}
              label={t(`habits.names.${kind}`)}
              detail={t(`habits.about.${kind}`)}
              isOn={false}
              onChange={() => choose([...chosen, { kind }])}
            />
          ))}
        </RowGroup>
      )}
      {waitSheet}
    </Screen>
  );
};

export default HabitSettings;
