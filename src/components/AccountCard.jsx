import { View } from 'react-native';
import { useApp } from '../context/AppContext';
import { useLayout } from '../context/useLayout.js';
import Card from './common/Card';
import Initials from './common/Initials';
import Text from './common/Text';

const AccountCard = () => {
  const { user } = useApp();
  const { isCramped } = useLayout();

  return (
    <Card large className="flex-row items-center gap-4">
      {!isCramped && <Initials name={user.displayName} size={56} />}
      <View className="flex-1">
        <Text variant="section">{user.displayName}</Text>
        <Text variant="small" tone="inkSoft">
          {user.email}
        </Text>
      </View>
    </Card>
  );
};

export default AccountCard;
