import { faChevronDown } from '@fortawesome/free-solid-svg-icons';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** Shows the present choice in a header, and opens the sheet that changes it. */
const MenuPill = ({ label, name, onPress }) => (
  <Touchable
    label={name}
    onPress={onPress}
    className="shrink justify-center rounded-full"
  >
    <View
      className="min-h-10 flex-row items-center gap-2 rounded-full border border-rim bg-paper px-4"
      style={useTheme().shadows.resting}
    >
      <Text variant="item" numberOfLines={1} className="shrink">
        {label}
      </Text>
      <Icon icon={faChevronDown} size={12} tone="inkSoft" />
    </View>
  </Touchable>
);

export default MenuPill;
