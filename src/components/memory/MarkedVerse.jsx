import { joinWords } from '../../rules/memory/words.js';
import Text from '../common/Text';
import { scriptStyle } from './scriptStyle.js';

/** The whole text, with the words at the `missed` positions underlined. */
const MarkedVerse = ({ words, missed }) => {
  const slips = new Set(missed);

  return (
    <Text variant="reading" style={scriptStyle(joinWords(words))}>
      {words.flatMap(({ lead, word, tail }, position) =>
        slips.has(position)
          ? [
              lead,
              <Text
                key={position}
                variant="reading"
                tone="alarm"
                className="underline"
                style={scriptStyle(word)}
              >
                {word}
              </Text>,
              tail,
            ]
          : lead + word + tail,
      )}
    </Text>
  );
};

export default MarkedVerse;
