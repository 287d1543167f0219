import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';

// FlashList would otherwise scroll to follow a row when a search moves it.
const STAY_PUT = { disabled: true };

// The number is for web/rowOrder.js.
const Cell = ({ index, ...props }) => (
  <View dataSet={{ row: index }} {...props} />
);

/** A list that draws only the rows near the screen. */
const LongList = props => (
  <FlashList
    CellRendererComponent={Cell}
    maintainVisibleContentPosition={STAY_PUT}
    {...props}
  />
);

export default LongList;
