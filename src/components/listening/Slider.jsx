import NativeSlider from '@react-native-community/slider';
import { useState } from 'react';
import { useTheme } from '../../context/ThemeContext';
import { clamp } from '../../rules/clamp.js';

const ARROWS = { ArrowLeft: -1, ArrowDown: -1, ArrowRight: 1, ArrowUp: 1 };
const SIZE = { height: 48 };

/** `text` is the value in words. `onSlide` hears a drag, and `onChange` where it ends. */
const Slider = ({
  label,
  text,
  value,
  min = 0,
  max,
  step,
  keyStep = step,
  onSky,
  onSlide,
  onChange,
}) => {
  const { colors } = useTheme();
  // While it is held, the thumb follows the finger and not the value.
  const [held, setHeld] = useState(null);
  const fill = onSky ? colors.white : colors.leaf;

  // In a browser the library's slider takes no keys.
  const moveOnArrow = event => {
    if (ARROWS[event.key]) {
      event.preventDefault();
      onChange(clamp(value + ARROWS[event.key] * keyStep, min, max));
    }
  };

  return (
    <NativeSlider
      accessibilityLabel={label}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={value}
      aria-valuetext={text}
      tabIndex={0}
      onKeyDown={moveOnArrow}
      value={held ?? value}
      minimumValue={min}
      maximumValue={max}
      step={step}
      tapToSeek
      onSlidingStart={setHeld}
      onValueChange={next => held !== null && onSlide(next)}
      onSlidingComplete={next => {
        setHeld(null);
        onChange(next);
      }}
      minimumTrackTintColor={fill}
      thumbTintColor={fill}
      maximumTrackTintColor={onSky ? colors.groveTrack : colors.edge}
      style={SIZE}
    />
  );
};

export default Slider;
