import { faChevronRight } from '@fortawesome/free-solid-svg-icons';
import { View } from 'react-native';
import { useLayout } from '../../context/useLayout.js';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** A row of a RowGroup or a menu: icon, label, then a value, `trailing` or a chevron. A long value goes under the label. */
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
  const { isCramped } = useLayout();
  const Body = onPress ? Touchable : View;
  const chevron = onPress && !tone && (
    <Icon icon={faChevronRight} size={12} tone="inkFaint" />
  );

  return (
    <Body onPress={onPress} {...props}>
      <View className="min-h-[52px] flex-row items-center gap-3 py-2">
        {icon && !isCramped && (
          <Icon icon={icon} size={18} tone={tone ?? 'leaf'} />
        )}
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <Text tone={tone} className="max-w-full">
              {label}
            </Text>
            {Boolean(value) && (
              <Text variant="small" tone="inkSoft" className="max-w-full">
                {value}
              </Text>
            )}
          </View>
          {Boolean(detail) && (
            <Text variant="small" tone="inkSoft">
              {detail}
            </Text>
          )}
        </View>
        {trailing ?? chevron}
      </View>
    </Body>
  );
};

export default Row;
