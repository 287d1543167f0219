import { View } from 'react-native';
import { useToday } from '../../context/useCalendar.js';
import { passagesFor } from '../../rules/prayer/scripture.js';
import Card from '../common/Card';
import Text from '../common/Text';
import Scripture from '../scripture/Scripture';
import CardMark from './CardMark';

/** One card as it is prayed: its words, then Scripture to pray. `variant` sets both in one type. */
const PrayerStep = ({ card, variant }) => {
  const today = useToday();

  return (
    <Card large className="gap-4">
      <View className="flex-row items-center gap-3">
        <CardMark card={card} size={56} />
        <Text variant="heading" level={2} className="flex-1">
          {card.title}
        </Text>
      </View>
      {Boolean(card.body) && (
        <Text selectable variant={variant}>
          {card.body}
        </Text>
      )}
      <View className="gap-4 border-t border-line pt-4">
        {passagesFor(card, today).map(passage => (
          <Scripture key={passage} passage={passage} variant={variant} />
        ))}
      </View>
    </Card>
  );
};

export default PrayerStep;
