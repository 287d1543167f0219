import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { FIXED_COLORS } from '../../constants/tokens.js';
import Gradient from './Gradient';

const { grove, groveDeep, groveRidge } = FIXED_COLORS;

/** The one green card of a screen. Its text is white or groveMist. */
const FeatureCard = ({ className = '', children }) => (
  <View className="overflow-hidden rounded-3xl bg-grove">
    <Gradient colors={[grove, groveDeep]} diagonal />
    <View aria-hidden className="absolute inset-x-0 bottom-0 h-14">
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 360 56"
        preserveAspectRatio="none"
      >
        <Path d="M0 34Q90 6 190 28T360 8V56H0Z" fill={groveRidge} />
        <Path d="M0 48Q120 28 220 44T360 32V56H0Z" fill={groveRidge} />
      </Svg>
    </View>
    <View className={`p-5 ${className}`}>{children}</View>
  </View>
);

export default FeatureCard;
