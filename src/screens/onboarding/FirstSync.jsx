import {
  faCloudArrowDown,
  faRotateRight,
} from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useStore } from 'zustand';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import ErrorState from '../../components/common/ErrorState';
import Screen from '../../components/common/Screen';
import { useApp } from '../../context/AppContext';
import { useTheme } from '../../context/ThemeContext';

const FirstSync = () => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { sync, session } = useApp();
  const { error, isRunning } = useStore(sync);

  return (
    <Screen column="form">
      <View className="grow justify-center">
        {error ? (
          <ErrorState error={error}>
            <Button
              icon={faRotateRight}
              label={t('common.retry')}
              busy={isRunning}
              onPress={sync.run}
            />
            <Button
              kind="quiet"
              label={t('settings.signOut')}
              onPress={session.signOut}
            />
          </ErrorState>
        ) : (
          <EmptyState
            role="status"
            icon={faCloudArrowDown}
            title={t('onboarding.syncTitle')}
            text={t('onboarding.syncText')}
          >
            <ActivityIndicator aria-hidden color={colors.leaf} />
          </EmptyState>
        )}
      </View>
    </Screen>
  );
};

export default FirstSync;
