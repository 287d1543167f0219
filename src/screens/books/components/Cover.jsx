import { View } from 'react-native';
import Text from '../../../components/common/Text';
import { HIGHLIGHT_COLORS } from '../../../constants/tokens.js';
import { useTheme } from '../../../context/ThemeContext';
import { sumBy } from '../../../rules/lists.js';

/** A drawn cover, whose colour comes from the title. */
const Cover = ({ title, width = 38 }) => {
  const { colors } = useTheme();
  const letters = [...title.replace(/^(the|an?) /i, '')];
  const sum = sumBy(letters, letter => letter.codePointAt(0));

  return (
    <View
      aria-hidden
      className="flex-row items-center overflow-hidden rounded-l rounded-r-lg"
      style={{
        width,
        height: width * 1.4,
        backgroundColor:
          colors[HIGHLIGHT_COLORS[sum % HIGHLIGHT_COLORS.length]],
      }}
    >
      <View className="h-full w-[12%] bg-ink opacity-10" />
      <Text
        variant={width > 48 ? 'spoken' : 'reading'}
        maxFontSizeMultiplier={1}
        className="flex-1 text-center"
      >
        {letters[0]?.toUpperCase()}
      </Text>
    </View>
  );
};

export default Cover;
