import LongList from '../../../components/common/LongList';
import { useColumn } from '../../../components/common/useColumn.js';

/** A long list in the screen's column, under a field or a filter. */
const ColumnList = props => (
  <LongList
    contentContainerStyle={useColumn('list').content}
    keyboardShouldPersistTaps="handled"
    {...props}
  />
);

export default ColumnList;
