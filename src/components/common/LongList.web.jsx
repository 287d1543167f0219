import { FlatList } from 'react-native';

// Under another screen, a browser measures every row as 0 high. FlashList then
// draws them all in trying to fill its window, which freezes the page.
const LongList = props => (
  <FlatList initialNumToRender={6} windowSize={5} {...props} />
);

export default LongList;
