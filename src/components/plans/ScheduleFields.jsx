import {
  faCalendarDay,
  faFlagCheckered,
} from '@fortawesome/free-solid-svg-icons';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../context/useFormat.js';
import { dateOfDay } from '../../rules/plans/schedule.js';
import Banner from '../common/Banner';
import DateSheet from '../common/DateSheet';
import Field from '../common/Field';
import Row from '../common/Row';
import Text from '../common/Text';
import WeekdayPicker from '../common/WeekdayPicker';

/** When a plan of `dayCount` days is read, and what that comes to. */
const ScheduleFields = ({ form, dayCount, minutes }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [isPicking, setIsPicking] = useState(false);
  const { firstDate, firstDay, weekdays } = form.values;
  const daysAfter = dayCount - Number(firstDay);
  const hasEnd =
    Number.isInteger(daysAfter) &&
    daysAfter >= 0 &&
    daysAfter < dayCount &&
    weekdays.length > 0;

  return (
    <View className="gap-4">
      <View>
        <Text variant="overline" tone="inkSoft" aria-hidden>
          {t('plans.start.weekdays')}
        </Text>
        <WeekdayPicker
          label={t('plans.start.weekdays')}
          days={weekdays}
          onChange={days => form.setFieldValue('weekdays', days)}
        />
        {form.errors.weekdays && (
          <Text variant="small" tone="alarm" role="alert">
            {t(form.errors.weekdays)}
          </Text>
        )}
        <Row
          icon={faCalendarDay}
          label={t('plans.start.firstDate')}
          value={format.day(firstDate, 'full')}
          onPress={() => setIsPicking(true)}
        />
      </View>
      <Field
        label={t('plans.start.firstDay')}
        hint={t('plans.start.firstDayHint')}
        inputMode="numeric"
        maxLength={4}
        {...form.field('firstDay')}
      />
      {hasEnd && (
        <Banner
          tone="leaf"
          icon={faFlagCheckered}
          title={minutes && t('plans.minutesADay', { count: minutes })}
          text={t('plans.start.ends', {
            date: format.day(
              dateOfDay({ startDate: firstDate, weekdays }, daysAfter),
              'withYear',
            ),
          })}
        />
      )}
      {isPicking && (
        <DateSheet
          title={t('plans.start.firstDate')}
          value={firstDate}
          onChange={date => form.setFieldValue('firstDate', date)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </View>
  );
};

export default ScheduleFields;
