import { Fragment } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const SWIPE_DISTANCE = 60;

const Pager = ({ count, page, onChange, children }) => {
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-20, 20])
    .failOffsetY([-20, 20])
    .onEnd(({ translationX }) => {
      const next = page - Math.sign(translationX);
      if (
        Math.abs(translationX) > SWIPE_DISTANCE &&
        next >= 0 &&
        next < count
      ) {
        onChange(next);
      }
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View className="flex-1">
        <Fragment key={page}>{children(page)}</Fragment>
      </View>
    </GestureDetector>
  );
};

export default Pager;
