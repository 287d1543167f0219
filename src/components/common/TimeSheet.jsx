import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../context/useFormat.js';
import Button from './Button';
import Sheet from './Sheet';
import Wheel from './Wheel';

const count = (length, step) =>
  Array.from({ length }, (_, index) => String(index * step).padStart(2, '0'));

const HOURS = count(24, 1);
const MINUTES = count(12, 5);

/** Picks a time of day, "HH:mm". With `clearLabel` it also offers none, as null. */
const TimeSheet = ({ title, value, clearLabel, onChange, onClose }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [firstHour, firstMinute] = (value ?? '07:00').split(':');
  const [hour, setHour] = useState(firstHour);
  const [minute, setMinute] = useState(firstMinute);

  const finish = time => {
    onClose();
    onChange(time);
  };

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t('common.setTime', {
              time: format.time(`${hour}:${minute}`),
            })}
            onPress={() => finish(`${hour}:${minute}`)}
          />
          {clearLabel && (
            <Button
              kind="quiet"
              label={clearLabel}
              onPress={() => finish(null)}
            />
          )}
        </>
      }
    >
      <View className="flex-row gap-3">
        <Wheel
          label={t('common.hour')}
          options={HOURS.map(each => ({
            value: each,
            label: format.time(`${each}:00`, 'hour'),
          }))}
          value={hour}
          onChange={setHour}
        />
        <Wheel
          label={t('common.minute')}
          options={[...new Set([...MINUTES, firstMinute])]
            .sort()
            .map(each => ({ value: each, label: each }))}
          value={minute}
          onChange={setMinute}
        />
      </View>
    </Sheet>
  );
};

export default TimeSheet;
