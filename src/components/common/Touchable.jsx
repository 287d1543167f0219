import { Pressable } from 'react-native';

const TOGGLES = ['checkbox', 'radio', 'switch', 'tab'];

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
}) => {
  // In a browser the space bar presses only buttons by itself.
  const pressOnSpace = event => {
    if (event.key === ' ' && !disabled) {
      event.preventDefault();
      onPress();
    }
  };

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={onPress && (() => onPress())}
      onKeyDown={TOGGLES.includes(role) ? pressOnSpace : undefined}
      className={`min-h-12 ${narrow ? '' : 'min-w-12'} native:[transform:scale(1)] active:opacity-80 active:[transform:scale(0.97)] web:motion-safe:transition-transform web:motion-safe:duration-100 ${disabled ? 'opacity-50' : ''} ${className}`}
      {...props}
    />
  );
};

export default Touchable;
