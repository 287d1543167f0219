import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';

/** `flush` leaves the padding to the content. `chosen` gives it a leaf border. */
const Card = ({ large, flush, chosen, className = '', style, ...props }) => {
  const { shadows } = useTheme();
  const padding = large ? 'p-5' : 'p-4';

  return (
    <View
      className={`border bg-paper ${chosen ? 'border-leaf' : 'border-rim'} ${large ? 'rounded-3xl' : 'rounded-2xl'} ${flush ? '' : padding} ${className}`}
      style={[large ? shadows.raised : shadows.resting, style]}
      {...props}
    />
  );
};

export default Card;
