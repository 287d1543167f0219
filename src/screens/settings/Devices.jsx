import {
  faDisplay,
  faMobileScreen,
  faRightFromBracket,
} from '@fortawesome/free-solid-svg-icons';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../components/common/Button';
import ErrorState from '../../components/common/ErrorState';
import Header from '../../components/common/Header';
import IconButton from '../../components/common/IconButton';
import IconDisc from '../../components/common/IconDisc';
import ListCard from '../../components/common/ListCard';
import Screen from '../../components/common/Screen';
import Skeleton from '../../components/common/Skeleton';
import Text from '../../components/common/Text';
import { useApp } from '../../context/AppContext';
import { useToast } from '../../context/ToastContext';
import { useFormat } from '../../context/useFormat.js';
import { useLayout } from '../../context/useLayout.js';

const iconFor = name =>
  /Windows|Mac|Linux|ChromeOS/.test(name) ? faDisplay : faMobileScreen;

const Devices = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const { isCramped } = useLayout();
  const { profile } = useApp();
  const devices = useQuery({
    queryKey: ['devices'],
    queryFn: profile.listDevices,
  });
  const signOut = useMutation({
    mutationFn: profile.signOutDevice,
    onError: toast.error,
    onSuccess: async () => {
      await devices.refetch();
      toast.success(t('account.devices.signedOut'));
    },
  });

  const renderSignOut = (id, name) =>
    isCramped ? (
      <IconButton
        kind="well"
        icon={faRightFromBracket}
        label={t('account.devices.signOut', { name })}
        disabled={signOut.isPending}
        onPress={() => signOut.mutate(id)}
      />
    ) : (
      <Button
        compact
        kind="quietAlarm"
        label={t('settings.signOut')}
        name={t('account.devices.signOut', { name })}
        busy={signOut.isPending && signOut.variables === id}
        onPress={() => signOut.mutate(id)}
      />
    );

  const renderDevice = ({ id, deviceName, seenAt, isCurrent }) => {
    const name = deviceName || t('account.devices.unnamed');
    return (
      <ListCard
        key={id}
        leading={<IconDisc icon={iconFor(name)} />}
        title={name}
        detail={
          isCurrent
            ? t('account.devices.current')
            : t('account.devices.seen', {
                date: format.moment(seenAt, 'withYear'),
              })
        }
        action={!isCurrent && renderSignOut(id, name)}
      />
    );
  };

  return (
    <Screen
      column="list"
      header={<Header title={t('account.devices.title')} />}
    >
      {!devices.isError && (
        <Text tone="inkSoft">{t('account.devices.text')}</Text>
      )}
      {devices.isPending && <Skeleton rows={2} />}
      {devices.error ? (
        <ErrorState error={devices.error} onRetry={devices.refetch} />
      ) : (
        <View className="gap-2">{devices.data?.map(renderDevice)}</View>
      )}
    </Screen>
  );
};

export default Devices;
