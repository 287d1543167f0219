import { View } from 'react-native';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const FILLS = {
  inkSoft: 'bg-well',
  leaf: 'bg-wash',
  amber: 'bg-amberWash',
  alarm: 'bg-alarmWash',
  onFill: 'bg-leaf',
  white: 'bg-groveTrack',
};

/** A small label. With `onPress` it is larger, and `chosen` fills it with leaf. */
const Chip = ({
  label,
  name,
  icon,
  tone: givenTone = 'inkSoft',
  chosen,
  onPress,
  large = Boolean(onPress),
  ...props
}) => {
  const tone = chosen ? 'onFill' : givenTone;
  const pill = (
    <View
      className={`flex-row items-center gap-1.5 rounded-full ${large ? 'min-h-9 border border-rim px-3.5' : 'min-h-6 px-2.5'} ${FILLS[tone]}`}
    >
      {icon && <Icon icon={icon} size={large ? 14 : 12} tone={tone} />}
      <Text
        variant={large ? 'label' : 'caption'}
        tone={tone}
        className="min-w-0 shrink"
      >
        {label}
      </Text>
    </View>
  );

  if (onPress) {
    const choice = chosen !== undefined && {
      role: 'radio',
      'aria-checked': chosen,
    };
    return (
      <Touchable
        label={name}
        onPress={onPress}
        className="max-w-full justify-center rounded-full"
        {...choice}
        {...props}
      >
        {pill}
      </Touchable>
    );
  }
  return name ? (
    <View accessible role="img" aria-label={name}>
      {pill}
    </View>
  ) : (
    pill
  );
};

export default Chip;
