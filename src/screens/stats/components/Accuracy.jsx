import { faBullseye } from '@fortawesome/free-solid-svg-icons';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import Skeleton from '../../../components/common/Skeleton';
import { useFormat } from '../../../context/useFormat.js';
import { useRecords } from '../../../context/useRecords.js';
import { countAccuracy } from '../../../rules/stats/counts.js';
import { RANGE_STEPS } from '../../../rules/stats/ranges.js';
import ChartCard from './ChartCard';
import Columns from './Columns';

// A step's full name, and the label that fits under its column.
const WORDS = {
  day: ({ first }, format) => [
    format.day(first, 'full'),
    format.day(first, 'shortWeekday'),
  ],
  week: ({ first, last }, format) => {
    const ends = [...new Set([first, last])];
    return [
      ends.map(day => format.day(day)).join(' – '),
      ends.map(day => Number(day.slice(8))).join('–'),
    ];
  },
  month: ({ first }, format) => [
    format.day(first, 'month'),
    format.day(first, 'shortMonth')[0].toUpperCase(),
  ],
  year: ({ first }) => [first.slice(0, 4), `’${first.slice(2, 4)}`],
};

const Accuracy = ({ range }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const logs = useRecords('reviewLogs', range.months);
  if (!logs) {
    return <Skeleton rows={1} />;
  }
  const title = t('stats.accuracy.title');
  const { count, accuracy, steps } = countAccuracy(logs, range);
  const columns = steps.map(step => {
    const [name, label] = WORDS[RANGE_STEPS[range.kind]](step, format);
    return { name, label, percent: step.accuracy };
  });

  return (
    <ChartCard
      icon={faBullseye}
      title={title}
      summary={
        count > 0
          ? t('stats.accuracy.summary', { count, accuracy })
          : t('stats.accuracy.empty')
      }
    >
      {count > 0 && <Columns label={title} columns={columns} />}
    </ChartCard>
  );
};

export default memo(Accuracy);
