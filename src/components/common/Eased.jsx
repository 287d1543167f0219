import Animated, { useReducedMotion } from 'react-native-reanimated';

/** A View whose style `property` eases to each new value over `ms`. */
const Eased = ({ property, ms, style, ...props }) => {
  const transition = {
    transitionProperty: property,
    transitionDuration: useReducedMotion() ? 0 : ms,
    transitionTimingFunction: 'ease-out',
  };
  return <Animated.View style={[transition, style]} {...props} />;
};

export default Eased;
