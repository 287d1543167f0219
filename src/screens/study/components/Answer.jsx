import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Card from '../../../components/common/Card';
import Text from '../../../components/common/Text';
import PassageChips from '../../../components/scripture/PassageChips';
import { useLayout } from '../../../context/useLayout.js';
import CitedPassage from './CitedPassage';

/** An answer, led by its best passage other than the one that the thread is `about`. */
const Answer = ({ answer: { from, text, excerpts, references }, about }) => {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const best = references.find(ref => ref !== about);

  return (
    <Card
      className={`gap-4 self-start rounded-bl ${isTablet ? 'w-3/4' : 'w-11/12'}`}
    >
      <Text variant="caption" tone="inkSoft">
        {t(`study.from.${from}`)}
      </Text>
      {best && (
        <View className="border-l-[3px] border-leaf pl-3">
          <CitedPassage passage={best} />
        </View>
      )}
      {!excerpts && <Text selectable>{text}</Text>}
      {excerpts?.map(excerpt => (
        <View key={excerpt.source} className="gap-1">
          <Text variant="label" tone="leaf">
            {excerpt.source}
          </Text>
          <Text selectable lang="en">
            {excerpt.text}
          </Text>
        </View>
      ))}
      {references.length > 0 && (
        <View className="-mb-2">
          <Text variant="overline" tone="inkSoft">
            {t('study.readOn')}
          </Text>
          <PassageChips passages={references} />
        </View>
      )}
    </Card>
  );
};

export default Answer;
