import Tick from './Tick';
import Touchable from './Touchable';

const Checkbox = ({ isOn, onChange, ...props }) => (
  <Touchable
    role="checkbox"
    aria-checked={isOn}
    onPress={() => onChange(!isOn)}
    className="items-center justify-center rounded-full"
    {...props}
  >
    <Tick isOn={isOn} />
  </Touchable>
);

export default Checkbox;
