import { faListCheck } from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import LabelledBar from '../../../components/common/LabelledBar';
import { shareOf } from '../../../rules/stats/counts.js';
import ChartCard from './ChartCard';

const ByHabit = ({ habits: { byHabit } }) => {
  const { t } = useTranslation();

  return (
    <ChartCard
      icon={faListCheck}
      title={t('stats.byHabit.title')}
      summary={t(
        byHabit.length > 0 ? 'stats.byHabit.summary' : 'stats.byHabit.empty',
      )}
    >
      {byHabit.map(habit => (
        <LabelledBar
          key={habit.kind}
          label={t(`habits.names.${habit.kind}`)}
          value={t('stats.daysOf', { done: habit.done, count: habit.possible })}
          progress={shareOf(habit)}
        />
      ))}
    </ChartCard>
  );
};

export default ByHabit;
