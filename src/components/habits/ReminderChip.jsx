import { faBell, faBellSlash } from '@fortawesome/free-solid-svg-icons';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApp } from '../../context/AppContext';
import { useToast } from '../../context/ToastContext';
import { useFormat } from '../../context/useFormat.js';
import Chip from '../common/Chip';
import TimeSheet from '../common/TimeSheet';

/** Shows a habit's reminder time, and changes or clears it. */
const ReminderChip = ({ kind, time, onChange }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const { reminders } = useApp();
  const [isOpen, setIsOpen] = useState(false);
  const habit = t(`habits.names.${kind}`);
  const label = time ? format.time(time) : t('common.off');

  const choose = chosen => {
    onChange(chosen);
    if (chosen) {
      reminders.ask().catch(toast.error);
    }
  };

  return (
    <>
      <Chip
        icon={time ? faBell : faBellSlash}
        tone={time ? 'leaf' : 'inkSoft'}
        label={label}
        name={t('habits.reminderFor', { habit, time: label })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TimeSheet
          title={habit}
          value={time}
          clearLabel={t('habits.noReminder')}
          onChange={choose}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default ReminderChip;
