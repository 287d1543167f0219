import { View } from 'react-native';
import { HEADER_TEXT_SCALE } from '../../constants/tokens.js';
import BackButton from './BackButton';
import Text from './Text';

/** A pushed screen's back arrow and heading, or a tab's `root` title. Children are its buttons. */
const Header = ({ title, overline, root, closes, children }) => (
  <View className="min-h-14 flex-row items-center gap-1 py-1">
    {!root && (
      <View className="-ml-1 mr-1">
        <BackButton closes={closes} />
      </View>
    )}
    <View className="flex-1">
      {overline && (
        <Text
          variant="overline"
          tone="inkSoft"
          maxFontSizeMultiplier={HEADER_TEXT_SCALE}
        >
          {overline}
        </Text>
      )}
      {Boolean(title) && (
        <Text
          variant={root ? 'title' : 'heading'}
          level={1}
          maxFontSizeMultiplier={HEADER_TEXT_SCALE}
        >
          {title}
        </Text>
      )}
    </View>
    {children}
  </View>
);

export default Header;
