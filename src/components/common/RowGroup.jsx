import { Children } from 'react';
import { View } from 'react-native';
import Card from './Card';
import Text from './Text';

const RowGroup = ({ title, children }) => (
  <View className="gap-2">
    {title && (
      <Text variant="overline" tone="inkSoft" level={2} className="mt-3 px-1">
        {title}
      </Text>
    )}
    <Card large flush className="px-5 py-1">
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} className={index > 0 ? 'border-t border-line' : ''}>
          {row}
        </View>
      ))}
    </Card>
  </View>
);

export default RowGroup;
