import { faLink, faShareNodes } from '@fortawesome/free-solid-svg-icons';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../components/common/Button';
import ErrorBanner from '../../../components/common/ErrorBanner';
import Sheet from '../../../components/common/Sheet';
import SwitchRow from '../../../components/common/SwitchRow';
import Text from '../../../components/common/Text';
import InviteCode from '../../../components/invites/InviteCode';
import { useShareText } from '../../../components/useShareText.js';
import { useApp } from '../../../context/AppContext';
import { useToast } from '../../../context/ToastContext';

const ShareSheet = ({ plan, onClose }) => {
  const { t } = useTranslation();
  const toast = useToast();
  const send = useShareText();
  const { sharedPlans } = useApp();
  const [showsProgress, setShowsProgress] = useState(
    Boolean(plan.role) && plan.showsProgress,
  );
  const { title, shareUrl: url } = plan;

  const sharing = useMutation({
    mutationFn: () => sharedPlans.share(plan, showsProgress),
  });
  const revoking = useMutation({
    mutationFn: () => sharedPlans.revoke(plan),
    onSuccess: () => {
      onClose();
      toast.success(t('plans.together.revoked'));
    },
  });

  const footer = url ? (
    <>
      <Button
        icon={faShareNodes}
        label={t('plans.together.send')}
        onPress={() =>
          send(t('plans.together.message', { title, url })).then(onClose)
        }
      />
      <Button
        kind="quietAlarm"
        label={t('plans.together.revoke')}
        busy={revoking.isPending}
        onPress={revoking.mutate}
      />
    </>
  ) : (
    <Button
      icon={faLink}
      label={t(sharing.error ? 'common.retry' : 'plans.together.makeLink')}
      busy={sharing.isPending}
      onPress={sharing.mutate}
    />
  );

  return (
    <Sheet title={t('plans.together.invite')} footer={footer} onClose={onClose}>
      <ErrorBanner error={sharing.error ?? revoking.error} />
      <Text tone="inkSoft">{t('plans.together.about')}</Text>
      {url ? (
        <View className="items-center gap-3">
          <InviteCode link={url} />
          <Text
            selectable
            variant="small"
            tone="inkSoft"
            className="max-w-full text-center"
          >
            {url}
          </Text>
        </View>
      ) : (
        <SwitchRow
          label={t('plans.together.showProgress')}
          isOn={showsProgress}
          onChange={setShowsProgress}
        />
      )}
    </Sheet>
  );
};

export default ShareSheet;
