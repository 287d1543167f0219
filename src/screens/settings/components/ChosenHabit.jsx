import { faArrowDown, faArrowUp } from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import IconButton from '../../../components/common/IconButton';
import SwitchRow from '../../../components/common/SwitchRow';
import ReminderChip from '../../../components/habits/ReminderChip';
import { HABIT_ICONS } from '../../../constants/habitIcons.js';
import { useLayout } from '../../../context/useLayout.js';

const ChosenHabit = ({
  habit: { kind, reminderTime },
  onMoveUp,
  onMoveDown,
  onTurnOff,
  onRemind,
}) => {
  const { t } = useTranslation();
  const { isCramped } = useLayout();
  const habit = t(`habits.names.${kind}`);

  return (
    <View className="pb-2">
      <SwitchRow
        icon={HABIT_ICONS[kind]}
        label={habit}
        isOn
        onChange={onTurnOff}
      />
      <View
        className={`-mr-1 flex-row items-center ${isCramped ? '' : 'pl-[30px]'}`}
      >
        <View className="flex-1 items-start">
          <ReminderChip kind={kind} time={reminderTime} onChange={onRemind} />
        </View>
        <IconButton
          kind="well"
          icon={faArrowUp}
          label={t('habits.moveUp', { habit })}
          disabled={!onMoveUp}
          onPress={onMoveUp}
        />
        <IconButton
          kind="well"
          icon={faArrowDown}
          label={t('habits.moveDown', { habit })}
          disabled={!onMoveDown}
          onPress={onMoveDown}
        />
      </View>
    </View>
  );
};

export default ChosenHabit;
