import { faCalendarWeek } from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../context/useFormat.js';
import { percentOf } from '../../../rules/stats/counts.js';
import ChartCard from './ChartCard';
import Columns from './Columns';

const ByWeekday = ({ habits: { byWeekday, done }, weekStart }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const title = t('stats.byWeekday.title');
  const columns = byWeekday.map((_, index) => {
    const weekday = (weekStart + index) % 7;
    return {
      name: format.weekday(weekday),
      label: format.weekday(weekday, 'shortWeekday'),
      percent: percentOf(byWeekday[weekday]),
    };
  });

  return (
    <ChartCard
      icon={faCalendarWeek}
      title={title}
      summary={t(
        done > 0 ? 'stats.byWeekday.summary' : 'stats.byWeekday.empty',
      )}
    >
      {done > 0 && <Columns label={title} columns={columns} />}
    </ChartCard>
  );
};

export default ByWeekday;
