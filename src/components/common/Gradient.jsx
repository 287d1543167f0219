import { StyleSheet } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';

const DIAGONAL = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

/** Fills its parent, from the top down or from corner to corner. */
const Gradient = ({ colors, stops, diagonal }) => (
  <LinearGradient
    colors={colors}
    locations={stops}
    style={StyleSheet.absoluteFill}
    pointerEvents="none"
    {...(diagonal && DIAGONAL)}
  />
);

export default Gradient;
