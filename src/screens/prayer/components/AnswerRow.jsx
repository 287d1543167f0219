import { View } from 'react-native';
import Card from '../../../components/common/Card';
import Text from '../../../components/common/Text';
import Touchable from '../../../components/common/Touchable';
import { useFormat } from '../../../context/useFormat.js';

const AnswerRow = ({ card, isChosen, onPress }) => (
  <View className="flex-row gap-3 pl-1">
    <View aria-hidden className="w-3 items-center">
      <View className="absolute inset-y-0 w-0.5 bg-line" />
      <View className="mt-5 h-3 w-3 rounded-full bg-leaf" />
    </View>
    <Card flush chosen={isChosen} className="mb-2 flex-1">
      <Touchable onPress={onPress} className="gap-1 rounded-2xl p-4">
        <Text variant="overline" tone="leaf">
          {useFormat().day(card.answeredOn, 'withYear')}
        </Text>
        <Text variant="item">{card.title}</Text>
        {Boolean(card.answerNote) && (
          <Text tone="inkSoft" numberOfLines={4}>
            {card.answerNote}
          </Text>
        )}
      </Touchable>
    </Card>
  </View>
);

export default AnswerRow;
