import { Children } from 'react';
import { View } from 'react-native';

/** Lays its children out in equal columns. */
const Grid = ({ columns, gap = 8, children }) => (
  <View className="flex-row flex-wrap" style={{ margin: -gap / 2 }}>
    {Children.toArray(children).map(child => (
      <View
        key={child.key}
        style={{ width: `${100 / columns}%`, padding: gap / 2 }}
      >
        {child}
      </View>
    ))}
  </View>
);

export default Grid;
