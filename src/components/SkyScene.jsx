import { useIsFocused } from '@react-navigation/native';
import { useId } from 'react';
import { StatusBar, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  RadialGradient,
  Stop,
} from 'react-native-svg';
import { SKY } from '../constants/tokens.js';
import { useLayout } from '../context/useLayout.js';
import Gradient from './common/Gradient';

/** A full-screen `sunrise` or `sunset`. White words belong in its top half or on its foot. */
const SkyScene = ({ sky = 'sunrise', children }) => {
  const { width, height } = useLayout();
  const id = useId();
  const isFocused = useIsFocused();
  const sun = { cx: width * 0.56, cy: height * 0.69 };
  // Heights are shares of the window: at the left edge, two bends, and the right edge.
  const ridge = (...heights) => {
    const [left, first, second, right] = heights.map(share => share * height);
    return `M0 ${left}C${width * 0.3} ${first} ${width * 0.6} ${second} ${width} ${right}V${height * 2}H0Z`;
  };

  return (
    <View role="main" className="flex-1 bg-groveDeep">
      {isFocused && <StatusBar barStyle="light-content" />}
      <Gradient colors={SKY[sky]} stops={SKY.stops} />
      <View aria-hidden className="absolute inset-0">
        <Svg width="100%" height="100%">
          <Defs>
            <RadialGradient id={`${id}glow`}>
              <Stop offset="0" stopColor={SKY.sun} stopOpacity={0.7} />
              <Stop offset="1" stopColor={SKY.sun} stopOpacity={0} />
            </RadialGradient>
            <LinearGradient id={`${id}ground`} x1="0" y1="0" x2="0" y2="0.2">
              <Stop offset="0" stopColor={SKY.nearRidge[0]} />
              <Stop offset="1" stopColor={SKY.nearRidge[1]} />
            </LinearGradient>
          </Defs>
          <Circle {...sun} r={height * 0.14} fill={`url(#${id}glow)`} />
          <Circle {...sun} r={height * 0.05} fill={SKY.sun} />
          <Path d={ridge(0.68, 0.62, 0.76, 0.66)} fill={SKY.farRidge} />
          <Path d={ridge(0.72, 0.68, 0.77, 0.71)} fill={SKY.midRidge} />
          <Path d={ridge(0.76, 0.72, 0.79, 0.75)} fill={`url(#${id}ground)`} />
        </Svg>
      </View>
      {children}
    </View>
  );
};

export default SkyScene;
