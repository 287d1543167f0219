import { faCloudArrowDown } from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import ErrorState from '../../components/common/ErrorState';
import Screen from '../../components/common/Screen';
import { useApp } from '../../context/AppContext';

const FirstSync = () => {
  const { t } = useTranslation();
  const { sync, session } = useApp();
  const error = useStore(sync, state => state.error);

  return (
    <Screen column="form">
      <View className="grow justify-center">
        {error ? (
          <ErrorState error={error} onRetry={sync.run}>
            <Button
              kind="quiet"
              label={t('settings.signOut')}
              onPress={session.signOut}
            />
          </ErrorState>
        ) : (
          <EmptyState
            icon={faCloudArrowDown}
            title={t('onboarding.syncTitle')}
            text={t('onboarding.syncText')}
          />
        )}
      </View>
    </Screen>
  );
};

export default FirstSync;
