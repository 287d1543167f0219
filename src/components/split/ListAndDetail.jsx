import { ScrollView, View } from 'react-native';
import { LAYOUT } from '../../constants/tokens.js';
import { useColumn } from '../common/useColumn.js';

const HALF_GAP = 12;

/** `renderList(padding)` beside the children, which start afresh for each `chosenId`. */
const ListAndDetail = ({ renderList, chosenId, children }) => {
  const { content } = useColumn('page');
  const width = content.paddingLeft + LAYOUT.sidePaneWidth + HALF_GAP;

  return (
    <View className="flex-1 flex-row">
      <View style={{ width }}>
        {renderList({ ...content, paddingRight: HALF_GAP })}
      </View>
      <ScrollView
        key={chosenId}
        keyboardShouldPersistTaps="handled"
        className="flex-1"
      >
        <View className="gap-3" style={{ ...content, paddingLeft: HALF_GAP }}>
          {children}
        </View>
      </ScrollView>
    </View>
  );
};

export default ListAndDetail;
