import { View } from 'react-native';
import Row from '../../../components/common/Row';
import Text from '../../../components/common/Text';
import Tick from '../../../components/common/Tick';

const TargetChoices = ({ title, choices, targets, onChange }) => (
  <View>
    <Text variant="overline" tone="inkSoft" level={3} className="mt-2">
      {title}
    </Text>
    {choices.map(({ target, label, detail }) => {
      const isOn = targets.includes(target);
      return (
        <Row
          key={target}
          role="checkbox"
          aria-checked={isOn}
          label={label}
          detail={detail}
          trailing={<Tick isOn={isOn} />}
          onPress={() =>
            onChange(
              isOn
                ? targets.filter(other => other !== target)
                : [...targets, target],
            )
          }
        />
      );
    })}
  </View>
);

export default TargetChoices;
