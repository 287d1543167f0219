import { View } from 'react-native';
import Card from '../common/Card';
import Text from '../common/Text';

/** The card on which a verse is recalled. Its foot holds a `count` and an `action`. */
const RecallCard = ({ heading, count, action, children }) => (
  <Card large className="gap-4">
    {heading}
    <View>{children}</View>
    {Boolean(count) && (
      <View className="-mb-2 min-h-14 flex-row flex-wrap items-center justify-between gap-x-2 border-t border-line pt-2">
        <Text variant="small" tone="inkSoft" className="max-w-full">
          {count}
        </Text>
        {action}
      </View>
    )}
  </Card>
);

export default RecallCard;
