import { faListCheck } from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import LabelledBar from '../../../components/common/LabelledBar';
import { shareOf } from '../../../rules/stats/counts.js';
import ChartCard from './ChartCard';
import { useTallyWords } from './useTallyWords.js';

const ByHabit = ({ habits: { byHabit } }) => {
  const { t } = useTranslation();
  const inWords = useTallyWords();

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
          value={inWords('stats.daysOf', habit)}
          progress={shareOf(habit)}
        />
      ))}
    </ChartCard>
  );
};

export default ByHabit;
