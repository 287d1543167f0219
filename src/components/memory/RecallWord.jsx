import { memo } from 'react';
import { View } from 'react-native';
import { printWord } from '../../rules/memory/words.js';
import VerseText from './VerseText';

const blankClasses = (isCurrent, isMissed) => {
  if (!isCurrent) {
    return 'border-line bg-well';
  }
  return isMissed ? 'border-alarm bg-alarmWash' : 'border-leaf bg-wash';
};

const wordClasses = (isCurrent, isMissed) =>
  isCurrent || isMissed ? 'underline' : '';

const TONES = { said: 'ink', ahead: 'inkFaint', current: 'leaf' };

/**
 * A hidden word is a blank of its true width, so nothing moves as words appear.
 * `place` is said, current or ahead. `inside` is shown in the blank, and screen
 * readers call the blank `name`.
 */
const RecallWord = ({ word, place, isHidden, isMissed, inside, name }) => (
  <View>
    <VerseText
      text={printWord(word)}
      tone={isMissed ? 'alarm' : TONES[place]}
      aria-hidden={isHidden}
      selectable={false}
      className={
        isHidden
          ? 'native:opacity-0 web:invisible'
          : wordClasses(place === 'current', isMissed)
      }
    />
    {/* It stays when the word appears, so that the lines need no new layout. */}
    <View
      {...(isHidden &&
        name && { accessible: true, role: 'img', 'aria-label': name })}
      className={`absolute -inset-x-0.5 inset-y-1 rounded-lg border-2 web:[contain:size_layout] ${isHidden ? blankClasses(place === 'current', isMissed) : 'border-transparent'}`}
    >
      {isHidden && Boolean(inside) && (
        <VerseText
          text={inside}
          tone="inkSoft"
          numberOfLines={1}
          ellipsizeMode="clip"
          className="absolute inset-x-0 -top-1.5 web:text-clip"
        />
      )}
    </View>
  </View>
);

export default memo(RecallWord);
