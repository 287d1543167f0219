import { View } from 'react-native';
import CheckRow from '../../../components/common/CheckRow';
import Text from '../../../components/common/Text';
import { setInList } from '../../../rules/lists.js';

const TargetChoices = ({ title, choices, targets, onChange }) => (
  <View>
    <Text variant="overline" tone="inkSoft" level={3} className="mt-2">
      {title}
    </Text>
    {choices.map(({ target, label, detail }) => (
      <CheckRow
        key={target}
        label={label}
        detail={detail}
        isOn={targets.includes(target)}
        onChange={isOn => onChange(setInList(targets, target, isOn))}
      />
    ))}
  </View>
);

export default TargetChoices;
