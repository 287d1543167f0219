import { useEffect } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { MOTION_MS } from '../../constants/tokens.js';

/** Slides a bar out of the way, `distance` downwards, while it `isTucked`. */
const Tuck = ({ isTucked, distance, style, children }) => {
  const offset = useSharedValue(0);
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.value }],
  }));
  const target = isTucked ? distance : 0;
  useEffect(() => {
    offset.set(
      withTiming(target, {
        duration: MOTION_MS.fade,
        easing: Easing.out(Easing.cubic),
      }),
    );
  }, [offset, target]);

  return (
    <Animated.View pointerEvents="box-none" style={[style, slide]}>
      {children}
    </Animated.View>
  );
};

export default Tuck;
