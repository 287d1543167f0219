import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons';
import { View } from 'react-native';
import Icon from './Icon';
import Text from './Text';

const WASHES = {
  amber: 'bg-amberWash',
  alarm: 'bg-alarmWash',
  leaf: 'bg-wash',
};

/** A notice above content that still works. `action` is a compact Button. */
const Banner = ({
  tone = 'amber',
  icon = faCircleExclamation,
  title,
  text,
  action,
}) => (
  <View
    role={tone === 'alarm' ? 'alert' : undefined}
    className={`flex-row flex-wrap items-center justify-end gap-x-3 rounded-2xl border border-rim px-4 py-2 ${WASHES[tone]}`}
  >
    <Icon icon={icon} size={18} tone={tone} />
    <View className="min-h-10 shrink grow basis-32 justify-center py-1">
      {title && <Text variant="item">{title}</Text>}
      {text && (
        <Text
          variant="small"
          tone={title && tone !== 'alarm' ? 'inkSoft' : 'ink'}
        >
          {text}
        </Text>
      )}
    </View>
    {action}
  </View>
);

export default Banner;
