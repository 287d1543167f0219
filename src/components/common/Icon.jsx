import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import { memo } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';

/** A decorative icon. `tone` names a colour token. */
const Icon = ({ icon, size = 20, tone = 'ink', color }) => {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <FontAwesomeIcon icon={icon} size={size} color={color ?? colors[tone]} />
    </View>
  );
};

export default memo(Icon);
