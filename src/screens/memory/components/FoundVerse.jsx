import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Card from '../../../components/common/Card';
import Checkbox from '../../../components/common/Checkbox';
import Text from '../../../components/common/Text';
import VerseText from '../../../components/memory/VerseText';
import { useCitation } from './useCitation.js';

const PREVIEW_CHARACTERS = 600;

/** A verse about to be added, or why it cannot be. With `onToggle` it can be left out. */
const FoundVerse = ({ verse, isKept, onToggle }) => {
  const { t } = useTranslation();
  const citation = useCitation(verse);

  return (
    <Card className="flex-row items-center gap-1">
      <View className="flex-1 gap-1">
        <Text variant="item">{citation}</Text>
        {verse.problem ? (
          <Text variant="small" tone="amber">
            {t(verse.problem)}
          </Text>
        ) : (
          <VerseText
            variant="scripture"
            tone="inkSoft"
            text={verse.text.slice(0, PREVIEW_CHARACTERS)}
            numberOfLines={4}
          />
        )}
      </View>
      {onToggle && !verse.problem && (
        <Checkbox label={citation} isOn={isKept} onChange={onToggle} />
      )}
    </Card>
  );
};

export default FoundVerse;
