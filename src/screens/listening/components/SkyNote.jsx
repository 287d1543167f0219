import { View } from 'react-native';
import Icon from '../../../components/common/Icon';
import Text from '../../../components/common/Text';

/** A message over the horizon, on a ground of its own. `leading` replaces the icon. */
const SkyNote = ({ icon, leading, text }) => (
  <View
    role="status"
    className="max-w-full flex-row items-center gap-3 rounded-3xl bg-groveDeep px-4 py-3"
  >
    {leading ?? <Icon icon={icon} size={16} tone="white" />}
    <Text
      // A larger note would take the room of the words.
      maxFontSizeMultiplier={1.3}
      variant={leading ? 'item' : 'small'}
      tone="white"
      className="shrink"
    >
      {text}
    </Text>
  </View>
);

export default SkyNote;
