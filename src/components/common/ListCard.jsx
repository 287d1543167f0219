import { faChevronRight } from '@fortawesome/free-solid-svg-icons';
import { View } from 'react-native';
import { useLayout } from '../../context/useLayout.js';
import Card from './Card';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/**
 * One item of a list. `trailing` replaces the chevron; `action` is a second
 * control beside the pressable part. Large text takes the room of `leading`.
 */
const ListCard = ({
  leading,
  title,
  detail,
  detailLines = 2,
  trailing,
  action,
  chosen,
  onPress,
  ...props
}) => {
  const { isCramped, fontScale } = useLayout();
  const picture = !isCramped && leading;
  const Body = onPress ? Touchable : View;
  const chevron = onPress && !action && (
    <Icon icon={faChevronRight} size={14} tone="inkFaint" />
  );

  return (
    <Card flush chosen={chosen} className="grow flex-row items-center">
      <Body onPress={onPress} className="flex-1 rounded-2xl" {...props}>
        <View className="min-h-[70px] flex-row items-center gap-3 py-2.5 pl-3 pr-4">
          {picture}
          <View className={`flex-1 ${picture ? '' : 'pl-1'}`}>
            <Text variant="item">{title}</Text>
            {Boolean(detail) && (
              <Text
                variant="small"
                tone="inkSoft"
                numberOfLines={Math.ceil(detailLines * fontScale)}
              >
                {detail}
              </Text>
            )}
          </View>
          {trailing ?? chevron}
        </View>
      </Body>
      {action && <View className="-ml-3 pr-2">{action}</View>}
    </Card>
  );
};

export default ListCard;
