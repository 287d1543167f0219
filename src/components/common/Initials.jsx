import { View } from 'react-native';
import Text from './Text';

const Initials = ({ name, size = 44 }) => {
  const [first, ...rest] = name
    .trim()
    .split(/\s+/)
    .map(word => [...word][0]);

  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full bg-wash"
      style={{ width: size, height: size }}
    >
      <Text
        variant={size > 44 ? 'heading' : 'item'}
        tone="leaf"
        maxFontSizeMultiplier={1}
        className="uppercase"
      >
        {first}
        {rest.at(-1)}
      </Text>
    </View>
  );
};

export default Initials;
