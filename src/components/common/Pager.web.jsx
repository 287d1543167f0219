import { Children } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const SWIPE_DISTANCE = 60;

const Pager = ({ page, onChange, children }) => {
  const pages = Children.toArray(children);
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-20, 20])
    .failOffsetY([-20, 20])
    .onEnd(({ translationX }) => {
      const next = page - Math.sign(translationX);
      if (Math.abs(translationX) > SWIPE_DISTANCE && pages[next]) {
        onChange(next);
      }
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View className="flex-1">{pages[page]}</View>
    </GestureDetector>
  );
};

export default Pager;
