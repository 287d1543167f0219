import { View } from 'react-native';

const Gradient = ({ colors, stops, diagonal }) => {
  const steps = colors.map((color, index) =>
    stops ? `${color} ${stops[index] * 100}%` : color,
  );
  const backgroundImage = `linear-gradient(to bottom${diagonal ? ' right' : ''}, ${steps.join()})`;
  return (
    <View
      className="pointer-events-none absolute inset-0"
      style={{ backgroundImage }}
    />
  );
};

export default Gradient;
