import { View } from 'react-native';
import Card from '../common/Card';
import Trailing from '../common/Trailing';

/** The card on which a verse is recalled. Its foot holds a `count` and an `action`. */
const RecallCard = ({ heading, count, action, children }) => (
  <Card large className="gap-4">
    {heading}
    <View>{children}</View>
    {count && (
      <View className="-mb-2 min-h-14 flex-row flex-wrap items-center justify-between gap-x-2 border-t border-line pt-2">
        <Trailing>{count}</Trailing>
        {action}
      </View>
    )}
  </Card>
);

export default RecallCard;
