import Row from './Row';
import Tick from './Tick';

const CheckRow = ({ isOn, onChange, ...props }) => (
  <Row
    role="checkbox"
    aria-checked={isOn}
    trailing={<Tick isOn={isOn} />}
    onPress={() => onChange(!isOn)}
    {...props}
  />
);

export default CheckRow;
