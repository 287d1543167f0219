import { memo } from 'react';
import { View } from 'react-native';
import Text from '../../../components/common/Text';

/** A hidden word is a blank of its true width, so nothing moves as words appear. */
const RecallWord = ({
  part: { lead, word, tail },
  isHidden,
  isCurrent,
  isMissed,
}) => (
  <View className="mr-1.5">
    <Text
      variant="recall"
      tone={isMissed ? 'alarm' : 'ink'}
      aria-hidden={isHidden}
      className={`${isHidden ? 'opacity-0' : ''} ${isMissed ? 'underline' : ''}`}
    >
      {(lead + word + tail).trim()}
    </Text>
    {isHidden && (
      <View
        className={`absolute inset-x-0 inset-y-1.5 rounded-lg ${isCurrent ? 'border-2 border-leaf bg-wash' : 'border border-line bg-well'}`}
      />
    )}
  </View>
);

export default memo(RecallWord);
