import { Text } from 'react-native';

/** Words inside a Text that answer to a tap and to a long press alike. */
const PressableWords = ({ onPress, ...props }) => (
  <Text
    suppressHighlighting
    onPress={onPress}
    onLongPress={onPress}
    {...props}
  />
);

export default PressableWords;
