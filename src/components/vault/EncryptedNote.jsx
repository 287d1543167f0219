import { faLock } from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Icon from '../common/Icon';
import Text from '../common/Text';

const EncryptedNote = () => {
  const { t } = useTranslation();

  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <Icon icon={faLock} size={11} tone="inkFaint" />
      <Text variant="caption" tone="inkFaint" className="shrink">
        {t('vault.encrypted')}
      </Text>
    </View>
  );
};

export default EncryptedNote;
