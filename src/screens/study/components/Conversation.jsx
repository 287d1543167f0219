import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Text from '../../../components/common/Text';
import { useColumn } from '../../../components/common/useColumn.js';
import Answer from './Answer';
import PassageCard from './PassageCard';
import Waiting from './Waiting';

const Conversation = ({ thread }) => {
  const { sides } = useColumn('list');
  const scroller = useRef();
  const animated = !useReducedMotion();
  const shownHeight = useRef();
  const { question: waiting, passageRef } = thread;
  const turns = waiting
    ? [...thread.turns, { question: waiting }]
    : thread.turns;

  // A long answer is read from its start. Coming back from the Reader moves nothing.
  const showNewest = ({ nativeEvent: { layout } }) => {
    if (layout.height > 0 && layout.height !== shownHeight.current) {
      shownHeight.current = layout.height;
      scroller.current?.scrollTo({ y: layout.y - 8, animated });
    }
  };

  return (
    <ScrollView ref={scroller} keyboardShouldPersistTaps="handled">
      <View role="log" aria-live="polite" className="gap-4 py-2" style={sides}>
        <PassageCard passage={passageRef} />
        {turns.map(({ question, answer }, at) => (
          <View
            key={at}
            className="gap-3"
            onLayout={at === turns.length - 1 ? showNewest : undefined}
          >
            <View className="max-w-[75%] self-end rounded-2xl rounded-br bg-leaf px-4 py-3">
              <Text tone="onFill" selectable>
                {question}
              </Text>
            </View>
            {answer ? (
              <Answer answer={answer} about={passageRef} />
            ) : (
              <Waiting thread={thread} />
            )}
          </View>
        ))}
      </View>
    </ScrollView>
  );
};

export default Conversation;
