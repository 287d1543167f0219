import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../components/common/Button';
import Text from '../../../components/common/Text';
import FetchBanner from '../../../components/groups/FetchBanner';
import { ROUTES } from '../../../constants/routes.js';

const InboxHeading = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <FetchBanner />
      <View className="-my-2 flex-row flex-wrap items-center justify-between pl-1">
        <Text variant="overline" tone="inkSoft" level={2}>
          {t('groups.inbox')}
        </Text>
        <Button
          compact
          kind="quiet"
          label={t('groups.title')}
          onPress={() => navigation.navigate(ROUTES.groups)}
          className="-mr-3"
        />
      </View>
    </>
  );
};

export default InboxHeading;
