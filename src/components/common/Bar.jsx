import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useFill } from './useFill.js';

const Bar = ({ progress, label, thick, className = '' }) => {
  const fill = useFill(progress);
  const width = useAnimatedStyle(() => ({ width: `${fill.value * 100}%` }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(Math.min(progress || 0, 1) * 100)}
      className={`overflow-hidden rounded bg-line ${className}`}
    >
      <Animated.View style={width}>
        <View className={`rounded bg-leaf ${thick ? 'h-2' : 'h-1.5'}`} />
      </Animated.View>
    </View>
  );
};

export default Bar;
