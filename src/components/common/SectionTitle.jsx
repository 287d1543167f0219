import { View } from 'react-native';
import Text from './Text';

/** A section's heading. Its child, such as a quiet button, sits at the right. */
const SectionTitle = ({ title, children }) => (
  <View className="-mb-2 min-h-12 flex-row flex-wrap content-center items-center gap-x-2">
    <Text variant="section" level={2} className="max-w-full grow">
      {title}
    </Text>
    {children}
  </View>
);

export default SectionTitle;
