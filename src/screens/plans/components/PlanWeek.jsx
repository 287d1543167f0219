import { faBookOpen, faCircleCheck } from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import WeekStrip from '../../../components/WeekStrip';
import Banner from '../../../components/common/Banner';
import Button from '../../../components/common/Button';
import { ROUTES } from '../../../constants/routes.js';
import { useToday } from '../../../context/useCalendar.js';
import { useFormat } from '../../../context/useFormat.js';
import { dateOfDay, dayIndexOn } from '../../../rules/plans/schedule.js';
import PortionCard from './PortionCard';

const readLabelFor = ({ doneAt, stepsRead }) => {
  if (doneAt) {
    return 'plans.detail.readAgain';
  }
  return stepsRead > 0 ? 'plans.detail.resume' : 'plans.detail.read';
};

/** Today's portion, under a strip that shows what the days round it hold. */
const PlanWeek = ({
  portion: { plan, days, day: todays, isDone, next, missed },
}) => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const today = useToday();
  const [picked, setPicked] = useState(null);

  const dayOn = date => {
    const dayIndex = dayIndexOn(plan, date);
    const isPlanned =
      dateOfDay(plan, dayIndex) === date && days[dayIndex]?.refs.length > 0;
    return date === today ? todays : isPlanned && days[dayIndex];
  };
  const read = ({ dayIndex }) =>
    navigation.navigate(ROUTES.planReading, { id: plan.id, day: dayIndex + 1 });

  const chosen = picked && dayOn(picked) ? picked : today;
  const day = dayOn(chosen);
  const isToday = chosen === today;

  return (
    <>
      {!next && (
        <Banner
          tone="leaf"
          icon={faCircleCheck}
          title={t('plans.finishedTitle')}
        />
      )}
      {next && (
        <WeekStrip
          middle={today}
          chosen={chosen}
          isComplete={date => Boolean(dayOn(date)?.doneAt)}
          canChoose={dayOn}
          onChoose={date => setPicked(date === today ? null : date)}
        />
      )}
      {day && (
        <PortionCard
          plan={plan}
          day={day}
          title={isToday ? t('plans.detail.today') : format.day(chosen)}
        >
          {isToday && isDone && next ? (
            <Button
              kind="secondary"
              label={t(
                missed.length > 0
                  ? 'plans.detail.readNext'
                  : 'plans.detail.readAhead',
              )}
              onPress={() => read(next)}
            />
          ) : (
            <Button
              kind={day.doneAt ? 'secondary' : 'main'}
              icon={faBookOpen}
              label={t(readLabelFor(day))}
              onPress={() => read(day)}
            />
          )}
        </PortionCard>
      )}
    </>
  );
};

export default PlanWeek;
