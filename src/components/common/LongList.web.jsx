import { FlatList } from 'react-native';

const LongList = props => (
  <FlatList initialNumToRender={6} windowSize={3} {...props} />
);

export default LongList;
