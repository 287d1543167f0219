import { useRef } from 'react';
import { Text } from 'react-native';

const LONG_PRESS_MS = 450;

// react-native-web's Text has no long press.
const PressableWords = ({ onPress, ...props }) => {
  const timer = useRef();
  const cancel = () => clearTimeout(timer.current);

  return (
    <Text
      onPress={onPress}
      onPointerDown={() => {
        timer.current = setTimeout(onPress, LONG_PRESS_MS);
      }}
      onPointerUp={cancel}
      onPointerLeave={cancel}
      onPointerCancel={cancel}
      onContextMenu={event => event.preventDefault()}
      selectable={false}
      {...props}
    />
  );
};

export default PressableWords;
