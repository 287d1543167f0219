import { faChevronDown } from '@fortawesome/free-solid-svg-icons';
import { View } from 'react-native';
import { HEADER_TEXT_SCALE } from '../../constants/tokens.js';
import { useTheme } from '../../context/ThemeContext';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/**
 * Shows the present choice in a header, and opens the sheet that changes it. A long
 * `label` is cut short; its `suffix` never is. `tight` gives the arrow's room to the words.
 */
const MenuPill = ({ label, suffix, name, tight, onPress }) => (
  <Touchable
    label={name}
    onPress={onPress}
    className="shrink justify-center rounded-full"
  >
    <View
      className={`min-h-10 flex-row items-center justify-center gap-1.5 rounded-full border border-rim bg-paper ${tight ? 'px-2' : 'px-3'}`}
      style={useTheme().shadows.resting}
    >
      <Text
        variant="item"
        numberOfLines={1}
        maxFontSizeMultiplier={HEADER_TEXT_SCALE}
        className="shrink"
      >
        {label}
      </Text>
      {suffix && (
        <Text
          variant="item"
          maxFontSizeMultiplier={HEADER_TEXT_SCALE}
          className="-ml-0.5"
        >
          {suffix}
        </Text>
      )}
      {!tight && <Icon icon={faChevronDown} size={12} tone="inkSoft" />}
    </View>
  </Touchable>
);

export default MenuPill;
