import { View } from 'react-native';
import { usePlayer } from '../../context/usePlayer.js';

const percentOf = ({ item, positionMs }) =>
  item ? Math.round((100 * (item.offsetMs + positionMs)) / item.totalMs) : 0;

const TrackProgress = () => (
  <View aria-hidden className="h-1 overflow-hidden rounded bg-line">
    <View
      className="h-1 rounded bg-leaf"
      style={{ width: `${usePlayer(percentOf)}%` }}
    />
  </View>
);

export default TrackProgress;
