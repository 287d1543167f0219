import { faFlagCheckered } from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Banner from '../../../components/common/Banner';
import LabelledBar from '../../../components/common/LabelledBar';
import Text from '../../../components/common/Text';
import { useFormat } from '../../../context/useFormat.js';
import { percentOf } from '../../../rules/stats/counts.js';
import Cover from './Cover';

/** The book itself, the reader's place in it, and when it ends or ended. */
const BookSummary = ({
  reading: { book, position, finishedOn, projected },
}) => {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <View className="gap-4">
      <View className="flex-row items-center gap-4">
        <Cover title={book.title} width={72} />
        <View className="flex-1 gap-0.5">
          <Text variant="title" maxFontSizeMultiplier={1.4} level={1}>
            {book.title}
          </Text>
          {Boolean(book.author) && <Text tone="inkSoft">{book.author}</Text>}
          {book.isbn && (
            <Text variant="caption" tone="inkSoft" selectable>
              ISBN {book.isbn}
            </Text>
          )}
        </View>
      </View>
      <LabelledBar
        label={t(`books.progress.${book.unit}`, {
          done: position,
          count: book.total,
        })}
        value={t('common.percent', {
          value: percentOf({ done: position, possible: book.total }),
        })}
        progress={position / book.total}
      />
      <Banner
        tone="leaf"
        icon={faFlagCheckered}
        title={t(finishedOn ? 'books.finishedOn' : 'books.projected', {
          date: format.day(finishedOn ?? projected.day, 'withYear'),
        })}
        text={
          projected && t(projected.isByPace ? 'books.byPace' : 'books.byTarget')
        }
      />
    </View>
  );
};

export default BookSummary;
