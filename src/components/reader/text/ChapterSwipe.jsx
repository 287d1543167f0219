import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { MOTION_MS } from '../../../constants/tokens.js';

const TURN_FROM = 70;
const ENTER_FROM = 40;
// The screen's left edge belongs to the system's back gesture.
const EDGE = 24;
// A browser's detector sets the last two later, which would style the whole text again.
const FILL = { flex: 1, touchAction: 'pan-y', userSelect: 'none' };

/** Turns to the next or previous chapter on a swipe. Hebrew turns the other way. */
const ChapterSwipe = ({ reading: { pack, previous, next, go }, children }) => {
  const offset = useSharedValue(0);
  const follow = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.value }],
  }));
  const targetOf = distance =>
    distance < 0 === (pack?.direction === 'rtl') ? previous : next;

  const drag = ({ translationX }) =>
    offset.set(translationX / (targetOf(translationX) ? 2 : 8));

  const release = ({ translationX, velocityX }, isFinished) => {
    const target = targetOf(translationX);
    const reach = Math.sign(translationX) * (translationX + velocityX / 10);
    if (isFinished && target && reach > TURN_FROM) {
      go(target);
      offset.set(-Math.sign(translationX) * ENTER_FROM);
    }
    offset.set(withTiming(0, { duration: MOTION_MS.fade }));
  };

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .hitSlop({ left: -EDGE })
    .activeOffsetX([-24, 24])
    .failOffsetY([-12, 12])
    .onUpdate(drag)
    .onEnd(release);

  return (
    <GestureDetector gesture={swipe} touchAction={FILL.touchAction}>
      <Animated.View style={[FILL, follow]}>{children}</Animated.View>
    </GestureDetector>
  );
};

export default ChapterSwipe;
