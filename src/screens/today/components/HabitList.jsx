import { faSeedling } from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import Button from '../../../components/common/Button';
import EmptyState from '../../../components/common/EmptyState';
import Grid from '../../../components/common/Grid';
import SectionTitle from '../../../components/common/SectionTitle';
import { ROUTES } from '../../../constants/routes.js';
import { useApp } from '../../../context/AppContext';
import { useLayout } from '../../../context/useLayout.js';
import DailyHabit from './DailyHabit';

const HabitList = ({ day, isToday }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isTablet, isWide } = useLayout();
  const { chosen, recentLogs } = useStore(useApp().habits);
  const edit = () => navigation.navigate(ROUTES.habitSettings);
  // Pending first, in the chosen order. A past day may have habits that are off now.
  const kinds = [
    ...new Set([...chosen.map(({ kind }) => kind), ...day.enabled]),
  ]
    .filter(kind => day.enabled.includes(kind))
    .sort((a, b) => day.done.includes(a) - day.done.includes(b));

  if (kinds.length === 0) {
    return (
      <EmptyState
        icon={faSeedling}
        title={t('today.emptyTitle')}
        text={t(isToday ? 'today.emptyText' : 'today.emptyPastText')}
      >
        {isToday && <Button label={t('today.chooseHabits')} onPress={edit} />}
      </EmptyState>
    );
  }
  return (
    <>
      <SectionTitle title={t('today.yourHabits')}>
        <Button
          kind="quiet"
          compact
          label={t('common.edit')}
          name={t('today.editHabits')}
          onPress={edit}
          className="-mr-3"
        />
      </SectionTitle>
      <Grid columns={isTablet && !isWide ? 2 : 1}>
        {kinds.map(kind => (
          <DailyHabit
            key={kind}
            kind={kind}
            date={day.date}
            isToday={isToday}
            log={recentLogs.find(
              log => log.habitKind === kind && log.date === day.date,
            )}
          />
        ))}
      </Grid>
    </>
  );
};

export default HabitList;
