import { Trans } from 'react-i18next';
import { View } from 'react-native';
import Text from './Text';

const MARKUP = { key: <Text variant="title" tone="leaf" /> };

/** A step's centred question. Its string marks the key words with <key>…</key>. */
const StepTitle = ({ titleKey, text }) => (
  <View className="mb-3 gap-2">
    <Text variant="title" level={1} className="text-center">
      <Trans i18nKey={titleKey} components={MARKUP} />
    </Text>
    <Text tone="inkSoft" className="text-center">
      {text}
    </Text>
  </View>
);

export default StepTitle;
