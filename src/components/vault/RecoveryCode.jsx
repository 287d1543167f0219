import { faCopy } from '@fortawesome/free-solid-svg-icons';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useApp } from '../../context/AppContext';
import { copyText } from '../../device/clipboard';
import Button from '../common/Button';
import ErrorBanner from '../common/ErrorBanner';
import Text from '../common/Text';

/** The code under an optional `note`. Shows nothing on a device without the key. */
const RecoveryCode = ({ note }) => {
  const { t } = useTranslation();
  const code = useStore(useApp().vault, state => state.recoveryCode);
  const copy = useMutation({ mutationFn: () => copyText(code) });

  return (
    code && (
      <View className="items-center gap-2 rounded-2xl bg-well px-4 pb-1 pt-4">
        {note && (
          <Text variant="small" tone="inkSoft" className="text-center">
            {note}
          </Text>
        )}
        <Text
          selectable
          variant="section"
          className="max-w-[260px] text-center tracking-[1px]"
        >
          {code}
        </Text>
        <ErrorBanner error={copy.error} />
        <Button
          kind="quiet"
          compact
          icon={faCopy}
          label={t(copy.isSuccess ? 'common.copied' : 'vault.copyCode')}
          onPress={copy.mutate}
        />
      </View>
    )
  );
};

export default RecoveryCode;
