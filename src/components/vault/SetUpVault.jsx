import { faLock } from '@fortawesome/free-solid-svg-icons';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApp } from '../../context/AppContext';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import ErrorBanner from '../common/ErrorBanner';
import BrowserNotice from './BrowserNotice';

const SetUpVault = () => {
  const { t } = useTranslation();
  const setUp = useMutation({ mutationFn: useApp().vault.setUp });

  return (
    <>
      <EmptyState
        icon={faLock}
        title={t('vault.setUpTitle')}
        text={t('vault.setUpText')}
      >
        {setUp.error && (
          <View className="self-stretch">
            <ErrorBanner error={setUp.error} />
          </View>
        )}
        <Button
          label={t('vault.setUp')}
          busy={setUp.isPending}
          onPress={setUp.mutate}
        />
      </EmptyState>
      <BrowserNotice />
    </>
  );
};

export default SetUpVault;
