import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Card from '../common/Card';
import Ring from '../common/Ring';
import Text from '../common/Text';
import { withoutPoints } from './scriptStyle.js';
import { useDueLabel } from './useDueLabel.js';

const NAMED_WORDS = 5;

/** How a review went. `saved` is the verse afterwards, where it is one of the user's. */
const ReviewResult = ({
  words,
  grade: { accuracy, missed },
  passed,
  saved,
}) => {
  const { t } = useTranslation();
  const dueLabel = useDueLabel();
  const named = missed
    .slice(0, NAMED_WORDS)
    .map(at => t('memory.quoted', { word: withoutPoints(words[at].word) }));
  const praise = saved?.mastered ? 'memory.stages.mastered' : 'memory.goalMet';

  return (
    <Card
      large
      role="alert"
      className="flex-row flex-wrap items-center justify-center gap-5"
    >
      <Ring
        size={120}
        progress={accuracy / 100}
        tone={passed ? 'leaf' : 'amber'}
      >
        <Text variant="title" maxFontSizeMultiplier={1.2}>
          {t('common.percent', { value: accuracy })}
        </Text>
      </Ring>
      <View className="shrink grow basis-24 gap-1">
        <Text variant="section">{t(passed ? praise : 'memory.notYet')}</Text>
        {saved && <Text tone="inkSoft">{dueLabel(saved)}</Text>}
        {named.length > 0 && (
          <Text variant="small" tone="inkSoft">
            {t('memory.missedWords', { words: named.join(', ') })}
            {missed.length > NAMED_WORDS && '…'}
          </Text>
        )}
      </View>
    </Card>
  );
};

export default ReviewResult;
