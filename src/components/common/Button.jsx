import { ActivityIndicator, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const KINDS = {
  main: { fill: 'bg-leaf', tone: 'onFill' },
  secondary: { fill: 'border border-rim bg-wash', tone: 'leaf' },
  quiet: { fill: '', tone: 'leaf' },
  amber: { fill: 'bg-amber', tone: 'onFill' },
  alarm: { fill: 'bg-alarm', tone: 'onFill' },
  quietAlarm: { fill: '', tone: 'alarm' },
  white: { fill: 'bg-white', tone: 'grove' },
  quietWhite: { fill: '', tone: 'white' },
};

/** `name` replaces the label for screen readers, where the label alone is unclear. */
const Button = ({
  label,
  name,
  icon,
  kind = 'main',
  compact,
  busy,
  onPress,
  className = '',
  ...props
}) => {
  const { colors, shadows } = useTheme();
  const { fill, tone } = KINDS[kind];

  return (
    <Touchable
      label={name ?? label}
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      className={`justify-center rounded-full ${className}`}
      {...props}
    >
      <View
        className={`items-center justify-center rounded-full py-1 ${compact ? 'min-h-9 px-4' : 'min-h-[52px] px-6'} ${fill}`}
        style={kind === 'main' && !compact ? shadows.glow : undefined}
      >
        <View
          className={`max-w-full flex-row items-center gap-2 ${busy ? 'opacity-0' : ''}`}
        >
          {icon && <Icon icon={icon} size={compact ? 14 : 16} tone={tone} />}
          <Text
            variant={compact ? 'label' : 'item'}
            tone={tone}
            className="shrink text-center"
          >
            {label}
          </Text>
        </View>
        {busy && (
          <ActivityIndicator
            aria-hidden
            className="absolute"
            color={colors[tone]}
          />
        )}
      </View>
    </Touchable>
  );
};

export default Button;
