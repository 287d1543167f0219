import { faCalendarDays } from '@fortawesome/free-solid-svg-icons';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import DateSheet from '../../../components/common/DateSheet';
import IconButton from '../../../components/common/IconButton';

const DateButton = ({ date, onChange }) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon={faCalendarDays}
        label={t('readings.pickDate')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateSheet
          title={t('readings.pickDate')}
          value={date}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default DateButton;
