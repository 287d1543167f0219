import { View } from 'react-native';
import RowGroup from '../../../components/common/RowGroup';
import Text from '../../../components/common/Text';

const CreditGroup = ({ title, credits }) => (
  <RowGroup title={title}>
    {credits.map(credit => (
      // Focusable, so that a keyboard can scroll a page that has no controls.
      <View key={credit.title} accessible tabIndex={0} className="gap-0.5 py-3">
        <Text variant="item">{credit.title}</Text>
        <Text variant="label" tone="leaf">
          {credit.licence}
        </Text>
        <Text variant="small" tone="inkSoft" selectable>
          {credit.attribution}
        </Text>
      </View>
    ))}
  </RowGroup>
);

export default CreditGroup;
