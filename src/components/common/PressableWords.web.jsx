import { Text } from 'react-native';

const LONG_PRESS_MS = 450;
const DRIFT = 10;

// There is one pointer, so all words share the state of its press.
let press = {};

const release = () => clearTimeout(press.timer);

const cancelOnDrift = ({ buttons, clientX, clientY }) => {
  if (
    buttons &&
    Math.hypot(clientX - press.clientX, clientY - press.clientY) > DRIFT
  ) {
    press.isSpent = true;
    release();
  }
};

// react-native-web's Text has no long press. The click that ends one, or a drag, is ignored.
const PressableWords = ({ onPress, ...props }) => {
  const hold = ({ clientX, clientY }) => {
    const timer = setTimeout(() => {
      press.isSpent = true;
      onPress();
    }, LONG_PRESS_MS);
    press = { clientX, clientY, timer };
  };

  const click = () => {
    if (!press.isSpent) {
      onPress();
    }
    press = {};
  };

  return (
    <Text
      onPress={click}
      onPointerDown={hold}
      onPointerMove={cancelOnDrift}
      onPointerUp={release}
      onPointerLeave={release}
      onPointerCancel={release}
      onContextMenu={event => event.preventDefault()}
      selectable={false}
      {...props}
    />
  );
};

export default PressableWords;
