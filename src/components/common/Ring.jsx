import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import Arc from './Arc';

const FROM_THE_TOP = { transform: [{ rotate: '-90deg' }] };

const STROKES = { 48: 3, 64: 8, 120: 11, 180: 20 };

/** Progress from 0 to 1 round its children, which state the number in words. */
const Ring = ({
  progress,
  size = 48,
  tone = 'leaf',
  track = 'line',
  children,
}) => {
  const { colors } = useTheme();
  const strokeWidth = STROKES[size];
  const centre = size / 2;
  const circle = {
    cx: centre,
    cy: centre,
    r: centre - strokeWidth / 2,
    strokeWidth,
    fill: 'none',
  };
  const length = 2 * Math.PI * circle.r;
  const share = Math.min(progress || 0, 1);

  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size }}
    >
      <View aria-hidden className="absolute inset-0" style={FROM_THE_TOP}>
        <Arc
          size={size}
          track={{ ...circle, stroke: colors[track] }}
          arc={{
            ...circle,
            stroke: share > 0 ? colors[tone] : 'none',
            strokeLinecap: 'round',
            strokeDasharray: length,
          }}
          gap={length * (1 - share)}
        />
      </View>
      {children}
    </View>
  );
};

export default Ring;
