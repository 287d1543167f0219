import { Text } from 'react-native';
import PressableWords from '../common/PressableWords';
import { useTheme } from '../../context/ThemeContext';

/** A verse's words within one block. Its child is the number that goes before them. */
const VerseWords = ({ run: { verse, spans }, marks, onSelect, children }) => {
  const { colors } = useTheme();
  const ref = `${marks.chapter}.${verse}`;

  return (
    <>
      {children}
      <PressableWords
        onPress={() => onSelect(ref)}
        className={`rounded ${marks.selected === ref ? 'underline' : ''}`}
        style={{ backgroundColor: colors[marks.colors.get(ref)] }}
      >
        {spans.map(({ text, supplied }, index) =>
          supplied ? (
            <Text key={index} className="font-bookItalic">
              {text}
            </Text>
          ) : (
            text
          ),
        )}
      </PressableWords>
    </>
  );
};

export default VerseWords;
