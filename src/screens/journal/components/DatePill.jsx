import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import DateSheet from '../../../components/common/DateSheet';
import MenuPill from '../../../components/common/MenuPill';
import { useToday } from '../../../context/useCalendar.js';
import { useFormat } from '../../../context/useFormat.js';

const DatePill = ({ value, onChange }) => {
  const { t } = useTranslation();
  const today = useToday();
  const date = useFormat().day(
    value,
    value.startsWith(today.slice(0, 4)) ? 'short' : 'withYear',
  );
  const [isOpen, setIsOpen] = useState(false);

  return (
    <View className="max-w-[45%]">
      <MenuPill
        label={date}
        name={t('journal.changeDate', { date })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateSheet
          title={t('journal.date')}
          value={value}
          canChoose={day => day <= today}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
};

export default DatePill;
