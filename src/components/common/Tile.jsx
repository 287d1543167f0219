import { View } from 'react-native';
import { useLayout } from '../../context/useLayout.js';
import Card from './Card';
import IconDisc from './IconDisc';
import ListCard from './ListCard';
import Text from './Text';
import Touchable from './Touchable';

/** A way into a part of the app. Under large text it is a list card. */
const Tile = ({ icon, title, detail, onPress }) =>
  useLayout().isCramped ? (
    <ListCard title={title} detail={detail} onPress={onPress} />
  ) : (
    <Touchable onPress={onPress} className="grow rounded-2xl">
      <Card className="min-h-[120px] grow justify-between gap-3">
        <IconDisc icon={icon} size={40} square />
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
