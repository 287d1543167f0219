import { useFocusEffect } from '@react-navigation/native';
import { memo, useCallback, useState } from 'react';
import { Pressable, TextInput } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { keepFieldShort } from '../../rules/memory/shortField.js';

const holdCaret = event => {
  if (/^(Arrow|Home)/.test(event.nativeEvent.key)) {
    event.preventDefault();
  }
};

/**
 * The unseen field that takes the keys. A tap on the verse brings the keyboard
 * back, but never lands in the field, whose caret must stay at the end.
 */
const KeyCatcher = ({ input, label, onText, ...props }) => {
  const [report] = useState(() =>
    keepFieldShort({ clear: () => input.current.clear(), onText }),
  );
  useFocusEffect(useCallback(() => input.current?.focus(), [input]));

  // Android opens a dismissed keyboard only for a field that gains focus.
  const refocus = () => {
    input.current.blur();
    input.current.focus();
  };

  return (
    <>
      <TextInput
        ref={input}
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
        onChangeText={report}
        onKeyPress={holdCaret}
        className="absolute left-0 top-0 h-9 w-px p-0 text-[16px] text-transparent web:outline-none web:[contain:strict]"
        {...props}
      />
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={refocus}
        className="absolute inset-0 web:cursor-text web:outline-none"
      />
    </>
  );
};

export default memo(KeyCatcher);
