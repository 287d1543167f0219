import Animated, {
  Easing,
  useAnimatedProps,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { MOTION_MS } from '../../constants/tokens.js';

const MovingCircle = Animated.createAnimatedComponent(Circle);
const FILLING = { duration: MOTION_MS.fill, easing: Easing.out(Easing.cubic) };

/** Ring's drawing: a `track` circle under an `arc` whose gap eases to `gap`. */
const Arc = ({ size, track, arc, gap }) => {
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: withTiming(gap, FILLING),
  }));

  return (
    <Svg width={size} height={size}>
      <Circle {...track} />
      <MovingCircle {...arc} animatedProps={animatedProps} />
    </Svg>
  );
};

export default Arc;
