import { View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { useFill } from './useFill.js';

const Arc = Animated.createAnimatedComponent(Circle);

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
  const fill = useFill(progress);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: length * (1 - fill.value),
  }));

  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size }}
    >
      <View aria-hidden className="absolute inset-0 -rotate-90">
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors[track]} />
          {progress > 0 && (
            <Arc
              {...circle}
              stroke={colors[tone]}
              strokeLinecap="round"
              strokeDasharray={length}
              animatedProps={animatedProps}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
};

export default Ring;
