import { faEye } from '@fortawesome/free-solid-svg-icons';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../common/Button';

const ShowWordButton = ({ onPress }) => {
  const { t } = useTranslation();
  return (
    <Button
      kind="secondary"
      compact
      icon={faEye}
      label={t('memory.showWord')}
      onPress={onPress}
    />
  );
};

export default memo(ShowWordButton);
