import { faBookBible } from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/common/Button';
import LabelledBar from '../../../components/common/LabelledBar';
import Skeleton from '../../../components/common/Skeleton';
import Text from '../../../components/common/Text';
import { useRecords } from '../../../context/useRecords.js';
import {
  countChapters,
  percentOf,
  shareOf,
} from '../../../rules/stats/counts.js';
import ChartCard from './ChartCard';
import { useTallyWords } from './useTallyWords.js';

const BibleRead = ({ range, onAllTime }) => {
  const { t } = useTranslation();
  const inWords = useTallyWords();
  const reads = useRecords('chapterReads', range.months);
  if (!reads) {
    return <Skeleton rows={1} />;
  }
  const { whole, ...testaments } = countChapters(reads, range.span);
  const chaptersOf = tally => inWords('stats.bible.chapters', tally);

  return (
    <ChartCard
      icon={faBookBible}
      title={t('stats.bible.title')}
      summary={
        whole.done > 0
          ? `${t('common.percent', { value: percentOf(whole) })} · ${chaptersOf(whole)}`
          : t('stats.bible.empty')
      }
    >
      {whole.done > 0 &&
        Object.entries(testaments).map(([name, tally]) => (
          <LabelledBar
            key={name}
            label={t(`bible.${name}Testament`)}
            value={chaptersOf(tally)}
            progress={shareOf(tally)}
          />
        ))}
      {whole.wholeBooks > 0 && (
        <Text variant="small" tone="inkSoft">
          {t('stats.bible.wholeBooks', { count: whole.wholeBooks })}
        </Text>
      )}
      {range.span && (
        <Button
          compact
          kind="secondary"
          label={t('stats.bible.allTime')}
          className="-my-1.5"
          onPress={onAllTime}
        />
      )}
    </ChartCard>
  );
};

export default BibleRead;
