import { FlashList } from '@shopify/flash-list';
import { useColumn } from '../../../components/common/useColumn.js';

// A filter replaces the rows, so there is no row to stay with.
const FROM_THE_TOP = { disabled: true };

/** A long list in the screen's column, under a field or a filter. */
const ColumnList = props => (
  <FlashList
    contentContainerStyle={useColumn('list').content}
    maintainVisibleContentPosition={FROM_THE_TOP}
    keyboardShouldPersistTaps="handled"
    {...props}
  />
);

export default ColumnList;
