import { FlashList } from '@shopify/flash-list';

// FlashList would otherwise scroll to follow a row when a search moves it.
const STAY_PUT = { disabled: true };

/** A list that draws only the rows near the screen. */
const LongList = props => (
  <FlashList maintainVisibleContentPosition={STAY_PUT} {...props} />
);

export default LongList;
