import { useTranslation } from 'react-i18next';
import Checkbox from '../../../components/common/Checkbox';
import IconDisc from '../../../components/common/IconDisc';
import ListCard from '../../../components/common/ListCard';
import Ring from '../../../components/common/Ring';
import Text from '../../../components/common/Text';
import { useBlockingWait } from '../../../components/focus/useBlockingWait';
import { HABIT_ICONS } from '../../../constants/habitIcons.js';
import { useApp } from '../../../context/AppContext';
import { useToast } from '../../../context/ToastContext';
import { useFormat } from '../../../context/useFormat.js';
import { useHabitWork } from './useHabitWork.js';

/** One habit on one day. Its `kind` must not change, since that picks a hook. */
const DailyHabit = ({ kind, date, isToday, log }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const { habits } = useApp();
  const { afterWait, waitSheet } = useBlockingWait();
  const { status, open } = useHabitWork(kind);
  const { detail = t(`habits.about.${kind}`), progress = 0 } = isToday
    ? status
    : {};
  const name = t(`habits.names.${kind}`);

  const tick = isDone => {
    const save = () => habits.tick(kind, date, isDone).catch(toast.error);
    return isDone && isToday ? afterWait(t('focus.wait.tick'), save) : save();
  };

  const doneLine = log && (
    <>
      <Text variant="label" tone="leaf">
        {t('common.done')}
      </Text>
      {isToday && ` · ${format.moment(log.completedAt)}`}
    </>
  );

  return (
    <>
      <ListCard
        leading={
          <Ring progress={log ? 1 : progress}>
            <IconDisc icon={HABIT_ICONS[kind]} size={38} />
          </Ring>
        }
        title={name}
        detail={doneLine ?? detail}
        action={
          <Checkbox
            label={t('today.markDone', { habit: name })}
            isOn={Boolean(log)}
            onChange={tick}
          />
        }
        onPress={isToday ? open : () => tick(!log)}
      />
      {waitSheet}
    </>
  );
};

export default DailyHabit;
