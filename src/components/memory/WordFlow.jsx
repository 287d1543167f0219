import { View } from 'react-native';
import { scriptOf } from '../../rules/memory/transliteration.js';

/** Wraps a child for each of `words` into lines, from the right for Hebrew. */
const WordFlow = ({ words, className, ...props }) => (
  <View
    className={`flex-wrap ${scriptOf(words[0].letters) === 'hebrew' ? 'flex-row-reverse' : 'flex-row'} ${className}`}
    {...props}
  />
);

export default WordFlow;
