import { useRef } from 'react';
import { Text as Span, ScrollView } from 'react-native';
import Animated, { FadeIn, useReducedMotion } from 'react-native-reanimated';
import { useShallow } from 'zustand/react/shallow';
import Text from '../../../components/common/Text';
import { FIXED_COLORS, MOTION_MS, SKY } from '../../../constants/tokens.js';
import { usePlayer } from '../../../context/usePlayer.js';
import { wordAt } from '../../../rules/listening/items.js';

const CURRENT = { color: SKY.spokenWord, textDecorationLine: 'underline' };
const COMING = { color: FIXED_COLORS.groveTrack };
const FADE_IN = FadeIn.duration(MOTION_MS.fill);

/** The paragraph being read, as far as it has come. `items` are the whole reading's. */
const SpokenWords = ({ items }) => {
  const scroller = useRef();
  const animated = !useReducedMotion();
  const { item, start, end } = usePlayer(
    useShallow(state =>
      state.item?.text
        ? { item: state.item, ...wordAt(state.item, state.positionMs) }
        : {},
    ),
  );
  if (!item) {
    return null;
  }
  const earlier = items
    .filter(
      ({ part, offsetMs }) => part === item.part && offsetMs < item.offsetMs,
    )
    .map(({ text }) => `${text} `);

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      showsVerticalScrollIndicator={false}
      onContentSizeChange={() => scroller.current?.scrollToEnd({ animated })}
    >
      <Animated.View key={item.part} entering={FADE_IN}>
        <Text variant="spoken" tone="white" lang="en">
          {earlier.join('') + item.text.slice(0, start)}
          <Span aria-current style={CURRENT}>
            {item.text.slice(start, end)}
          </Span>
          <Span aria-hidden style={COMING}>
            {item.text.slice(end).match(/^ \S+/)?.[0]}
          </Span>
        </Text>
      </Animated.View>
    </ScrollView>
  );
};

export default SpokenWords;
