import { faClock } from '@fortawesome/free-solid-svg-icons';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Row from '../../../components/common/Row';
import RowGroup from '../../../components/common/RowGroup';
import SwitchRow from '../../../components/common/SwitchRow';
import TimeSheet from '../../../components/common/TimeSheet';
import WeekdayPicker from '../../../components/common/WeekdayPicker';
import { useFormat } from '../../../context/useFormat.js';

const FIRST_SCHEDULE = {
  days: [0, 1, 2, 3, 4, 5, 6],
  start: '06:00',
  end: '22:00',
};

const ScheduleRows = ({ schedule, onChange }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [openEdge, setOpenEdge] = useState(null);

  return (
    <>
      <RowGroup title={t('focus.when')}>
        <SwitchRow
          icon={faClock}
          label={t('focus.schedule.use')}
          detail={!schedule && t('focus.schedule.allDay')}
          isOn={Boolean(schedule)}
          onChange={isOn => onChange(isOn ? FIRST_SCHEDULE : null)}
        />
        {schedule && (
          <View className="-mx-2 py-2">
            <WeekdayPicker
              label={t('focus.schedule.days')}
              days={schedule.days}
              onChange={days => onChange({ ...schedule, days })}
            />
          </View>
        )}
        {schedule &&
          ['start', 'end'].map(edge => (
            <Row
              key={edge}
              label={t(`focus.schedule.${edge}`)}
              detail={
                edge === 'end' &&
                schedule.end < schedule.start &&
                t('focus.schedule.nextDay')
              }
              value={format.time(schedule[edge])}
              onPress={() => setOpenEdge(edge)}
            />
          ))}
      </RowGroup>
      {openEdge && (
        <TimeSheet
          title={t(`focus.schedule.${openEdge}`)}
          value={schedule[openEdge]}
          onChange={time => onChange({ ...schedule, [openEdge]: time })}
          onClose={() => setOpenEdge(null)}
        />
      )}
    </>
  );
};

export default ScheduleRows;
