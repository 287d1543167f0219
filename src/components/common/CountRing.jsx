import Ring from './Ring';
import Text from './Text';

/** "2/3" in a ring, for a FeatureCard. */
const CountRing = ({ done, total }) => (
  <Ring size={64} tone="white" track="groveTrack" progress={done / total}>
    <Text variant="label" tone="white" maxFontSizeMultiplier={1.2}>
      {done}/{total}
    </Text>
  </Ring>
);

export default CountRing;
