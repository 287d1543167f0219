import { View } from 'react-native';
import Text from './Text';

/** A section's heading. Its child, such as a quiet button, sits at the right. */
const SectionTitle = ({ title, children }) => (
  <View className="-mb-2 min-h-12 flex-row items-center gap-2">
    <Text variant="section" level={2} className="flex-1">
      {title}
    </Text>
    {children}
  </View>
);

export default SectionTitle;
