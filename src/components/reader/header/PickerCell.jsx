import Text from '../../common/Text';
import Touchable from '../../common/Touchable';

const PickerCell = ({ text, isCurrent, ...props }) => (
  <Touchable
    aria-current={isCurrent}
    className={`grow justify-center rounded-xl px-1 ${isCurrent ? 'bg-leaf' : 'bg-well'}`}
    {...props}
  >
    <Text
      variant="label"
      tone={isCurrent ? 'onFill' : 'ink'}
      className="text-center"
    >
      {text}
    </Text>
  </Touchable>
);

export default PickerCell;
