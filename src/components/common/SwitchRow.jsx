import { View } from 'react-native';
import Row from './Row';

const SwitchRow = ({ isOn, onChange, ...props }) => (
  <Row
    role="switch"
    aria-checked={isOn}
    onPress={() => onChange(!isOn)}
    trailing={
      <View
        className={`h-7 w-12 justify-center rounded-full px-1 ${isOn ? 'items-end bg-leaf' : 'items-start bg-edge'}`}
      >
        <View className="h-5 w-5 rounded-full bg-onFill" />
      </View>
    }
    {...props}
  />
);

export default SwitchRow;
