import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useLayout } from '../../context/useLayout.js';
import Text from './Text';
import Touchable from './Touchable';

const ROW_HEIGHT = 52;

/** A column of `options` whose middle row is the chosen one. Scroll it, or tap a row. */
const Wheel = ({ label, options, value, onChange }) => {
  const rowsAbove = useLayout().isShort ? 1 : 2;
  const scroller = useRef(null);
  const chosen = options.findIndex(option => option.value === value);
  const centre = index =>
    scroller.current.scrollTo({ y: index * ROW_HEIGHT, animated: false });

  const followScroll = ({ nativeEvent }) => {
    const option =
      options[Math.round(nativeEvent.contentOffset.y / ROW_HEIGHT)];
    if (option && option.value !== value) {
      onChange(option.value);
    }
  };

  return (
    <View
      className="flex-1"
      style={{ height: (2 * rowsAbove + 1) * ROW_HEIGHT }}
    >
      <View
        className="absolute inset-x-0 rounded-2xl bg-wash"
        style={{ top: rowsAbove * ROW_HEIGHT, height: ROW_HEIGHT }}
      />
      <ScrollView
        ref={scroller}
        role="radiogroup"
        aria-label={label}
        nestedScrollEnabled
        showsVerticalScrollIndicator={false}
        snapToInterval={ROW_HEIGHT}
        scrollEventThrottle={32}
        onScroll={followScroll}
        onContentSizeChange={() => centre(chosen)}
        className="web:[scroll-snap-type:y_mandatory]"
        contentContainerStyle={{ paddingVertical: rowsAbove * ROW_HEIGHT }}
      >
        {options.map((option, index) => (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={index === chosen}
            onPress={() => {
              onChange(option.value);
              centre(index);
            }}
            className="items-center justify-center rounded-2xl web:snap-center"
            style={{ height: ROW_HEIGHT }}
          >
            <Text
              variant={index === chosen ? 'heading' : 'body'}
              tone={index === chosen ? 'leaf' : 'inkFaint'}
            >
              {option.label}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
};

export default Wheel;
