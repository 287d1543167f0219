import { View } from 'react-native';
import Card from './Card';
import IconDisc from './IconDisc';
import Text from './Text';
import Touchable from './Touchable';

const Tile = ({ icon, title, detail, chip, onPress }) => (
  <Touchable onPress={onPress} className="grow rounded-2xl">
    <Card className="min-h-[120px] grow justify-between gap-3">
      <View className="flex-row items-start justify-between gap-2">
        <IconDisc icon={icon} size={40} square />
        {chip}
      </View>
      <View>
        <Text variant="item">{title}</Text>
        {Boolean(detail) && (
          <Text variant="small" tone="inkSoft">
            {detail}
          </Text>
        )}
      </View>
    </Card>
  </Touchable>
);

export default Tile;
