import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import Text from '../../components/common/Text';
import { useApp } from '../../context/AppContext';

const InboxBadge = () => {
  const { t } = useTranslation();
  const count = useStore(useApp().groups, state => state.unread.length);

  return (
    count > 0 && (
      <View
        accessible
        role="img"
        aria-label={t('groups.unread', { count })}
        className="absolute -top-1 right-0 min-w-[18px] items-center rounded-full bg-leaf px-1 py-0.5"
      >
        <Text variant="tab" tone="onFill" maxFontSizeMultiplier={1.3}>
          {count > 99 ? '99+' : count}
        </Text>
      </View>
    )
  );
};

export default InboxBadge;
