import { View } from 'react-native';

// A browser eases styles by itself, which keeps Reanimated out of the first script.
const Eased = ({ property, ms, className = '', style, ...props }) => (
  <View
    className={`ease-out ${className}`}
    style={[
      { transitionProperty: property, transitionDuration: `${ms}ms` },
      style,
    ]}
    {...props}
  />
);

export default Eased;
