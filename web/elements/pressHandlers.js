const LONG_PRESS_MS = 450;
const DRIFT = 10;

// There is one pointer, so all elements share the state of its press.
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

const WHILE_HELD = {
  onPointerMove: cancelOnDrift,
  onPointerUp: release,
  onPointerLeave: release,
  onPointerCancel: release,
  // The lifted finger would otherwise tap whatever the long press opened.
  onTouchEnd: event =>
    press.isSpent && event.cancelable && event.preventDefault(),
  onContextMenu: event => event.preventDefault(),
};

/** The DOM's handlers for `onPress` and `onLongPress`. */
export const pressHandlers = ({ onPress, onLongPress }) => {
  const onClick = event => {
    event.stopPropagation();
    // The click that ends a long press or a drag is ignored. A key's has no `detail`.
    if (!(onLongPress && press.isSpent && event.detail)) {
      onPress?.(event);
    }
  };
  if (!onLongPress) {
    return { onClick };
  }

  const onPointerDown = ({ clientX, clientY }) => {
    release();
    const timer = setTimeout(() => {
      press.isSpent = true;
      onLongPress();
    }, LONG_PRESS_MS);
    press = { clientX, clientY, timer };
  };
  return { onClick, onPointerDown, ...WHILE_HELD };
};
