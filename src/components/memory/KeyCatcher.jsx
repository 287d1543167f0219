import { memo } from 'react';
import { TextInput } from 'react-native';
import { useTheme } from '../../context/ThemeContext';

/** An unseen field over the verse, so that a tap on the words brings the keyboard back. */
const KeyCatcher = ({ label, ...props }) => (
  <TextInput
    aria-label={label}
    autoFocus
    autoCapitalize="none"
    autoCorrect={false}
    autoComplete="off"
    spellCheck={false}
    caretHidden
    contextMenuHidden
    blurOnSubmit={false}
    enterKeyHint="next"
    keyboardAppearance={useTheme().isDark ? 'dark' : 'light'}
    className="absolute inset-0 text-[16px] text-transparent web:outline-none"
    {...props}
  />
);

export default memo(KeyCatcher);
