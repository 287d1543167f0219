import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import BackButton from '../../components/common/BackButton';
import Button from '../../components/common/Button';
import Grid from '../../components/common/Grid';
import Screen from '../../components/common/Screen';
import StepHeader from '../../components/common/StepHeader';
import StepTitle from '../../components/common/StepTitle';
import ReminderNotice from '../../components/habits/ReminderNotice';
import { HABIT_KINDS } from '../../constants/habits.js';
import { useApp } from '../../context/AppContext';
import { useToast } from '../../context/ToastContext';
import ReminderCard from './components/ReminderCard';

const PickReminders = ({ route }) => {
  const { t } = useTranslation();
  const { habits } = useApp();
  const toast = useToast();
  const [times, setTimes] = useState({});
  const kinds = HABIT_KINDS.filter(kind =>
    route.params.kinds.split(',').includes(kind),
  );

  const finish = () =>
    habits
      .choose(kinds.map(kind => ({ kind, reminderTime: times[kind] ?? null })))
      .catch(toast.error);

  return (
    <Screen
      column="list"
      header={<StepHeader leading={<BackButton />} step={2} steps={2} />}
      footer={<Button label={t('onboarding.finish')} onPress={finish} />}
    >
      <StepTitle
        titleKey="onboarding.remindersTitle"
        text={t('onboarding.remindersText')}
      />
      {Object.values(times).some(Boolean) && <ReminderNotice />}
      <Grid columns={1}>
        {kinds.map(kind => (
          <ReminderCard
            key={kind}
            kind={kind}
            time={times[kind]}
            onChange={time => setTimes({ ...times, [kind]: time })}
          />
        ))}
      </Grid>
    </Screen>
  );
};

export default PickReminders;
