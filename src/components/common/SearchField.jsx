import { faMagnifyingGlass, faXmark } from '@fortawesome/free-solid-svg-icons';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import Field from './Field';
import IconButton from './IconButton';
import { usePainted } from './usePainted.js';

const SearchField = ({ label, value, onChangeText, ...props }) => {
  const { t } = useTranslation();
  // The first key's results come before its Clear button.
  const hasText = usePainted(Boolean(value));

  return (
    <Field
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
            onPress={() => onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
};

export default memo(SearchField);
