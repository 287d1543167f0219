import { faMagnifyingGlass, faXmark } from '@fortawesome/free-solid-svg-icons';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import Field from './Field';
import IconButton from './IconButton';

const SearchField = ({ label, value, onChangeText, ...props }) => {
  const { t } = useTranslation();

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
        Boolean(value) && (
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
