import { faChevronRight } from '@fortawesome/free-solid-svg-icons';
import { View } from 'react-native';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** A row of a RowGroup or a menu: icon, label, then a value, `trailing` or a chevron. */
const Row = ({
  icon,
  label,
  detail,
  value,
  trailing,
  tone,
  onPress,
  ...props
}) => {
  const Body = onPress ? Touchable : View;
  const chevron = onPress && !tone && (
    <Icon icon={faChevronRight} size={12} tone="inkFaint" />
  );

  return (
    <Body onPress={onPress} {...props}>
      <View className="min-h-[52px] flex-row items-center gap-3 py-2">
        {icon && <Icon icon={icon} size={18} tone={tone ?? 'leaf'} />}
        <View className="flex-1">
          <Text tone={tone}>{label}</Text>
          {Boolean(detail) && (
            <Text variant="small" tone="inkSoft">
              {detail}
            </Text>
          )}
        </View>
        {Boolean(value) && (
          <Text
            variant="small"
            tone="inkSoft"
            className="max-w-[50%] text-right"
          >
            {value}
          </Text>
        )}
        {trailing ?? chevron}
      </View>
    </Body>
  );
};

export default Row;
