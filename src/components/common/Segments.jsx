import { View } from 'react-native';
import Card from './Card';
import Text from './Text';
import Touchable from './Touchable';

/** Switches between a few `options`: `[{value, label, disabled?}]`. Those that do not fit take a second row. */
const Segments = ({ label, options, value, onChange }) => (
  <Card
    flush
    role="tablist"
    aria-label={label}
    className="flex-row flex-wrap px-1"
  >
    {options.map(option => {
      const isChosen = option.value === value;
      return (
        <Touchable
          key={option.value}
          role="tab"
          aria-selected={isChosen}
          disabled={option.disabled}
          onPress={() => onChange(option.value)}
          className="max-w-full grow rounded-xl py-1"
        >
          <View
            className={`grow justify-center rounded-xl px-1.5 ${isChosen ? 'bg-leaf' : ''}`}
          >
            <Text
              variant="label"
              tone={isChosen ? 'onFill' : 'inkSoft'}
              className="text-center"
            >
              {option.label}
            </Text>
          </View>
        </Touchable>
      );
    })}
  </Card>
);

export default Segments;
