import { faBell } from '@fortawesome/free-solid-svg-icons';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Row from '../../../components/common/Row';
import RowGroup from '../../../components/common/RowGroup';
import TimeSheet from '../../../components/common/TimeSheet';
import WeekdayPicker from '../../../components/common/WeekdayPicker';
import ReminderNotice from '../../../components/habits/ReminderNotice';
import { useApp } from '../../../context/AppContext';
import { useToast } from '../../../context/ToastContext';
import { useFormat } from '../../../context/useFormat.js';

const AFTER_SUPPER = '18:30';

const Schedule = ({ prefs: { weekdays, reminderTime }, onChoose }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const { reminders } = useApp();
  const [isPicking, setIsPicking] = useState(false);

  const remindAt = time => {
    onChoose({ reminderTime: time });
    if (time) {
      reminders.ask().catch(toast.error);
    }
  };

  return (
    <>
      <RowGroup title={t('worship.days')}>
        <View className="py-2">
          <WeekdayPicker
            label={t('worship.days')}
            days={weekdays}
            onChange={days => onChoose({ weekdays: days })}
          />
        </View>
        <Row
          icon={faBell}
          label={t('worship.reminder')}
          detail={reminderTime && weekdays.length === 0 && t('worship.noDays')}
          value={reminderTime ? format.time(reminderTime) : t('common.off')}
          onPress={() => setIsPicking(true)}
        />
      </RowGroup>
      {reminderTime && <ReminderNotice />}
      {isPicking && (
        <TimeSheet
          title={t('worship.reminder')}
          value={reminderTime ?? AFTER_SUPPER}
          clearLabel={t('habits.noReminder')}
          onChange={remindAt}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
};

export default Schedule;
