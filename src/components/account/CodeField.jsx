import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { CODE_DIGITS } from '../../constants/api.js';
import Text from '../common/Text';

/** One real field lies over the boxes, so pasting and the keyboard's suggestion work. */
const CodeField = ({ value, error, onChangeText, onSubmitEditing }) => {
  const { t } = useTranslation();
  const [hasFocus, setHasFocus] = useState(false);
  const current = hasFocus && Math.min(value.length, CODE_DIGITS - 1);
  const outlineOf = index =>
    index === current || value[index] ? 'border-leaf' : 'border-edge';

  return (
    <View className="w-full max-w-[344px] gap-2 self-center">
      <View>
        <View aria-hidden className="flex-row justify-between gap-1.5">
          {Array.from({ length: CODE_DIGITS }, (_, index) => (
            <View
              key={index}
              className={`min-h-14 w-12 shrink items-center justify-center rounded-xl bg-paper ${index === current ? 'border-2' : 'border'} ${error ? 'border-alarm' : outlineOf(index)}`}
            >
              <Text variant="title">{value[index]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={t('auth.code')}
          aria-invalid={Boolean(error)}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          // iOS ignores touches on a view that is wholly clear.
          className="absolute inset-0 h-full w-full text-[16px] text-transparent opacity-[0.02]"
          value={value}
          onChangeText={text =>
            onChangeText(text.replace(/\D/g, '').slice(0, CODE_DIGITS))
          }
          onSubmitEditing={onSubmitEditing}
          onFocus={() => setHasFocus(true)}
          onBlur={() => setHasFocus(false)}
        />
      </View>
      {error && (
        <Text variant="small" tone="alarm" role="alert">
          {error}
        </Text>
      )}
    </View>
  );
};

export default CodeField;
