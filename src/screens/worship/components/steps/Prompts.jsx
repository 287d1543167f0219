import { View } from 'react-native';
import Card from '../../../../components/common/Card';
import Text from '../../../../components/common/Text';
import { useTableType } from './useTableType.js';

/** What the leader says aloud: `[[label, words]]`. */
const Prompts = ({ prompts }) => {
  const variant = useTableType();

  return (
    <Card large className="gap-5">
      {prompts.map(([label, words]) => (
        <View key={label} className="gap-1">
          <Text variant="overline" tone="leaf" level={2}>
            {label}
          </Text>
          <Text variant={variant}>{words}</Text>
        </View>
      ))}
    </Card>
  );
};

export default Prompts;
