import { faCheck } from '@fortawesome/free-solid-svg-icons';
import { View } from 'react-native';
import Icon from './Icon';

/** The mark of a checkbox or a choice. The control round it carries the role. */
const Tick = ({ isOn, size = 24 }) => (
  <View
    className={`items-center justify-center rounded-full ${isOn ? 'bg-leaf' : 'border-2 border-edge'}`}
    style={{ width: size, height: size }}
  >
    {isOn && <Icon icon={faCheck} size={size * 0.55} tone="onFill" />}
  </View>
);

export default Tick;
