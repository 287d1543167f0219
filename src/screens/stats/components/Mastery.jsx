import { faBrain } from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import LabelledBar from '../../../components/common/LabelledBar';
import Skeleton from '../../../components/common/Skeleton';
import { useRecords } from '../../../context/useRecords.js';
import { countStages, shareOf } from '../../../rules/stats/counts.js';
import ChartCard from './ChartCard';

const Mastery = () => {
  const { t } = useTranslation();
  const verses = useRecords('memoryVerses');
  if (!verses) {
    return <Skeleton rows={1} />;
  }
  const count = verses.length;

  return (
    <ChartCard
      icon={faBrain}
      title={t('stats.mastery.title')}
      summary={
        count > 0
          ? t('stats.mastery.summary', { count })
          : t('stats.mastery.empty')
      }
    >
      {count > 0 &&
        countStages(verses).map(tally => (
          <LabelledBar
            key={tally.stage}
            label={t(`memory.stages.${tally.stage}`)}
            value={t('stats.verses', { count: tally.done })}
            progress={shareOf(tally)}
          />
        ))}
    </ChartCard>
  );
};

export default Mastery;
