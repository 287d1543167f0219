import { View } from 'react-native';
import Text from '../../../../components/common/Text';

/** A stanza or a verse. A response, which everyone joins in, stands on wash. */
const SongLines = ({ label, text, isResponse, ...props }) => (
  <View
    className={`gap-2 ${isResponse ? '-mx-3 rounded-2xl bg-wash p-3' : ''}`}
  >
    <Text variant="overline" tone="leaf">
      {label}
    </Text>
    {text.split('\n').map((line, index) => (
      <Text key={index} {...props}>
        {line}
      </Text>
    ))}
  </View>
);

export default SongLines;
