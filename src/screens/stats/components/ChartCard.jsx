import { View } from 'react-native';
import Card from '../../../components/common/Card';
import IconDisc from '../../../components/common/IconDisc';
import Text from '../../../components/common/Text';

/** A chart's card. `summary` says in words what it shows, or what will fill it. */
const ChartCard = ({ icon, title, summary, children }) => (
  <Card large className="gap-4">
    <View className="flex-row items-center gap-3">
      <IconDisc icon={icon} size={40} square />
      <View className="flex-1">
        <Text variant="section" level={2}>
          {title}
        </Text>
        <Text variant="small" tone="inkSoft">
          {summary}
        </Text>
      </View>
    </View>
    {children}
  </Card>
);

export default ChartCard;
