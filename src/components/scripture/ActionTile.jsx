import Icon from '../common/Icon';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

// Any larger, and a long word no longer fits half of a small phone.
const MOST_SCALE = 1.8;

const ActionTile = ({ icon, label, ...props }) => (
  <Touchable
    label={label}
    className="grow items-center justify-center gap-1 rounded-2xl border border-rim bg-wash px-1 py-2"
    {...props}
  >
    <Icon icon={icon} size={16} tone="leaf" />
    <Text
      variant="caption"
      maxFontSizeMultiplier={MOST_SCALE}
      tone="leaf"
      className="max-w-full text-center"
    >
      {label}
    </Text>
  </Touchable>
);

export default ActionTile;
