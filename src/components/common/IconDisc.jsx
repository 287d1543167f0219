import { View } from 'react-native';
import Icon from './Icon';

const WASHES = {
  leaf: 'bg-wash',
  amber: 'bg-amberWash',
  alarm: 'bg-alarmWash',
  inkFaint: 'bg-well',
};

const IconDisc = ({ icon, size = 44, tone = 'leaf', square }) => (
  <View
    className={`items-center justify-center ${square ? 'rounded-xl' : 'rounded-full'} ${WASHES[tone]}`}
    style={{ width: size, height: size }}
  >
    <Icon icon={icon} size={Math.round(size * 0.44)} tone={tone} />
  </View>
);

export default IconDisc;
