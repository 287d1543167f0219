import { ScrollView, View } from 'react-native';
import { LAYOUT } from '../../constants/tokens.js';
import { useColumn } from '../common/useColumn.js';

const HALF_GAP = 12;
const FILL = { flex: 1 };

/**
 * `renderList(padding)` in its `column`, or, if `isSplit`, beside the children, which
 * start afresh for each `chosenId`. The list keeps its state when a tablet is turned.
 */
const ListAndDetail = ({ isSplit, column, renderList, chosenId, children }) => {
  const { content } = useColumn(isSplit ? 'page' : column);
  const width = content.paddingLeft + LAYOUT.sidePaneWidth + HALF_GAP;

  return (
    <View className="flex-1 flex-row">
      <View style={isSplit ? { width } : FILL}>
        {renderList(isSplit ? { ...content, paddingRight: HALF_GAP } : content)}
      </View>
      {isSplit && (
        <ScrollView
          key={chosenId}
          keyboardShouldPersistTaps="handled"
          className="flex-1"
        >
          <View className="gap-3" style={{ ...content, paddingLeft: HALF_GAP }}>
            {children}
          </View>
        </ScrollView>
      )}
    </View>
  );
};

export default ListAndDetail;
