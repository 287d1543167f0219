import { Children } from 'react';
import { View } from 'react-native';
import { useLayout } from '../../context/useLayout.js';

/** Lays its children out in equal columns: fewer as text grows, unless `fixed`. */
const Grid = ({ columns, gap = 8, fixed, children }) => {
  const { fontScale } = useLayout();
  const count =
    fixed || fontScale < 1 ? columns : Math.round(columns / fontScale);
  const cell = { width: `${100 / count}%`, padding: gap / 2 };

  return (
    <View className="flex-row flex-wrap" style={{ margin: -gap / 2 }}>
      {Children.toArray(children).map(child => (
        <View key={child.key} style={cell}>
          {child}
        </View>
      ))}
    </View>
  );
};

export default Grid;
