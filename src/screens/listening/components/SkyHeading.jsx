import Text from '../../../components/common/Text';
import { SKY } from '../../../constants/tokens.js';

const GOLD = { color: SKY.spokenWord };

const SkyHeading = ({ children }) => (
  <Text variant="overline" level={2} style={GOLD}>
    {children}
  </Text>
);

export default SkyHeading;
