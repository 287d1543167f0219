import Text from '../../common/Text';

// One Text and no Touchable, since Psalms draws 150 of these at once.
const PickerCell = ({ text, label, isCurrent, ...props }) => (
  <Text
    variant="label"
    tone={isCurrent ? 'onFill' : 'ink'}
    role="button"
    aria-label={label}
    aria-current={isCurrent}
    suppressHighlighting
    className={`min-h-12 grow overflow-hidden rounded-xl px-1 py-3.5 text-center active:opacity-60 ${isCurrent ? 'bg-leaf' : 'bg-well'}`}
    {...props}
  >
    {text}
  </Text>
);

export default PickerCell;
