import { faMagnifyingGlass, faXmark } from '@fortawesome/free-solid-svg-icons';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import Field from './Field';
import IconButton from './IconButton';

/** Without a `value` it keeps its own text, and is told whether it `hasText`. */
const SearchField = ({
  label,
  value,
  hasText = Boolean(value),
  onChangeText,
  ...props
}) => {
  const { t } = useTranslation();
  const input = useRef(null);
  const clear = () => {
    input.current.clear();
    input.current.focus();
    onChangeText('');
  };

  return (
    <Field
      ref={input}
      hideLabel
      label={label}
      placeholder={label}
      icon={faMagnifyingGlass}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      value={value}
      onChangeText={onChangeText}
      trailing={
        hasText && (
          <IconButton
            kind="bare"
            icon={faXmark}
            label={t('common.clear')}
            onPress={clear}
          />
        )
      }
      {...props}
    />
  );
};

export default SearchField;
