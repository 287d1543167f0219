import Text from '../common/Text';
import { scriptStyle } from './scriptStyle.js';

/** Words of Scripture, in the typeface of their script. */
const VerseText = ({ text, variant = 'recall', ...props }) => (
  <Text variant={variant} style={scriptStyle(text)} {...props}>
    {text}
  </Text>
);

export default VerseText;
