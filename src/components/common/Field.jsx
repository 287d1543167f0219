import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import Icon from './Icon';
import Text from './Text';

/** A text field with its label above and its error or hint below. */
const Field = ({
  label,
  hideLabel,
  icon,
  error,
  hint,
  trailing,
  multiline,
  ...props
}) => {
  const { colors, isDark } = useTheme();
  const [hasFocus, setHasFocus] = useState(false);
  const outline = hasFocus ? 'border-leaf' : 'border-edge';

  return (
    <View className="gap-2">
      {!hideLabel && (
        <Text variant="overline" tone="inkSoft" aria-hidden>
          {label}
        </Text>
      )}
      <View
        className={`flex-row items-center gap-3 rounded-2xl bg-paper pl-4 ${hasFocus ? '-m-px border-2' : 'border'} ${error ? 'border-alarm' : outline}`}
      >
        {icon && (
          <Icon icon={icon} size={18} tone={hasFocus ? 'leaf' : 'inkFaint'} />
        )}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          className={`min-w-0 flex-1 py-3 pl-0 pr-4 font-ui text-[16px] text-ink web:text-[medium] web:leading-normal ${multiline ? 'min-h-40 leading-6' : 'min-h-[50px]'}`}
          multiline={multiline}
          textAlignVertical={multiline ? 'top' : 'center'}
          placeholderTextColor={colors.inkFaint}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          onFocus={() => setHasFocus(true)}
          onBlur={() => setHasFocus(false)}
          {...props}
        />
        {trailing}
      </View>
      {Boolean(error ?? hint) && (
        <Text
          variant="small"
          tone={error ? 'alarm' : 'inkSoft'}
          role={error && 'alert'}
        >
          {error ?? hint}
        </Text>
      )}
    </View>
  );
};

export default Field;
