import { faCheck, faFire } from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Chip from '../../../components/common/Chip';
import LabelledBar from '../../../components/common/LabelledBar';
import Text from '../../../components/common/Text';
import { useToday } from '../../../context/useCalendar.js';
import { useFormat } from '../../../context/useFormat.js';
import { isDue } from '../../../rules/books/progress.js';

/** What a book's period asks for, how much of it is read, and the streak. */
const PeriodProgress = ({ reading }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { book, period, streak, leftToday, finishedOn } = reading;
  const name = t(`books.periods.${period.rhythm}`);
  const amountOf = count => t(`books.amount.${book.unit}`, { count });

  return (
    <View className="gap-2">
      <LabelledBar
        label={name}
        value={t(`books.progress.${book.unit}`, {
          done: period.amount,
          count: period.target,
        })}
        progress={period.amount / period.target}
      />
      {isDue(reading) && (
        <Text variant="small" tone="inkSoft">
          {t(period.last > today ? 'books.dueBy' : 'books.dueToday', {
            amount: amountOf(period.target - period.amount),
            date: format.day(period.last, 'full'),
          })}
        </Text>
      )}
      <View className="flex-row flex-wrap gap-2">
        {isDue(reading) && period.last > today && (
          <Chip
            label={
              leftToday > 0
                ? t('books.shareToday', { amount: amountOf(leftToday) })
                : t('books.onPace')
            }
          />
        )}
        {!isDue(reading) && (
          <Chip
            tone="leaf"
            icon={faCheck}
            label={t(finishedOn ? 'books.finished' : 'common.done')}
          />
        )}
        {streak.count > 0 && (
          <View className="max-w-full">
            <Chip
              tone="amber"
              icon={faFire}
              label={t(`books.streak.${streak.rhythm}`, {
                count: streak.count,
              })}
            />
          </View>
        )}
      </View>
    </View>
  );
};

export default PeriodProgress;
