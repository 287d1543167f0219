import { Pressable } from 'react-native';

/** The base of every control: a role, a 48-point target and feedback when pressed. */
const Touchable = ({
  label,
  role = 'button',
  disabled,
  // For seven controls that share the width of a small phone.
  narrow,
  onPress,
  className = '',
  ...props
}) => (
  <Pressable
    role={role}
    aria-label={label}
    disabled={disabled}
    onPress={onPress && (() => onPress())}
    className={`min-h-12 ${narrow ? '' : 'min-w-12'} native:[transform:scale(1)] active:opacity-80 active:[transform:scale(0.97)] web:motion-reduce:![transform:none] web:motion-safe:transition-transform web:motion-safe:duration-100 ${disabled ? 'opacity-50' : ''} ${className}`}
    {...props}
  />
);

export default Touchable;
