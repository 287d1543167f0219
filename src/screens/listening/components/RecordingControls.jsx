import {
  faCheck,
  faMicrophone,
  faMicrophoneSlash,
} from '@fortawesome/free-solid-svg-icons';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Banner from '../../../components/common/Banner';
import Button from '../../../components/common/Button';
import Dialog from '../../../components/common/Dialog';
import ErrorBanner from '../../../components/common/ErrorBanner';
import Text from '../../../components/common/Text';
import { useMicrophone } from '../../../components/listening/useMicrophone.js';
import { LIMITS } from '../../../constants/limits.js';
import { useApp } from '../../../context/AppContext';
import { useToast } from '../../../context/ToastContext';
import { formatLength } from '../../../rules/listening/formatLength.js';
import RecordButton from './RecordButton';
import TakePlayer from './TakePlayer';
import { LONGEST_MS, useRecorder } from './useRecorder.js';

const RecordingControls = ({ verse: { id, recordingKey, recordingMs } }) => {
  const { t } = useTranslation();
  const { player, recordings, media } = useApp();
  const navigation = useNavigation();
  const toast = useToast();
  const microphone = useMicrophone();
  const recorder = useRecorder();
  const { take, isRecording } = recorder;
  // What to do once the user agrees to lose a recording.
  const [loss, setLoss] = useState(null);

  usePreventRemove(Boolean(take) || isRecording, ({ data }) =>
    setLoss({ act: () => navigation.dispatch(data.action) }),
  );
  const saving = useMutation({
    mutationFn: async () =>
      recordings.save(id, { ...take, bytes: await take.read() }),
    onSuccess: recorder.clear,
  });
  const record = async () => {
    await player.pause();
    await recorder.start();
    await microphone.checkAgain();
  };

  return (
    <View className="gap-2">
      {microphone.isDenied ? (
        <Banner icon={faMicrophoneSlash} text={t('listening.record.denied')} />
      ) : (
        <ErrorBanner error={recorder.error ?? saving.error} />
      )}
      {take?.durationMs === LONGEST_MS && (
        <Banner
          text={t('listening.record.limit', {
            minutes: LIMITS.recordingMinutes,
          })}
        />
      )}
      {isRecording || !(take || recordingKey) ? (
        <RecordButton
          recorder={recorder}
          disabled={microphone.isDenied}
          onStart={record}
        />
      ) : (
        <>
          <Text variant="item" role="status" className="pb-1 text-center">
            {t(take ? 'listening.record.unsaved' : 'listening.record.saved', {
              length: formatLength((take?.durationMs ?? recordingMs) / 1000),
            })}
          </Text>
          <View className="flex-row flex-wrap gap-2">
            <TakePlayer
              key={take?.uri}
              findUri={() => take?.uri ?? media.uriOf(recordingKey)}
            />
            <Button
              kind="secondary"
              icon={faMicrophone}
              label={t('listening.record.retake')}
              disabled={microphone.isDenied}
              onPress={record}
              className="grow"
            />
          </View>
          {take ? (
            <Button
              icon={faCheck}
              label={t('common.save')}
              busy={saving.isPending}
              onPress={saving.mutate}
            />
          ) : (
            <Button
              kind="quietAlarm"
              label={t('listening.record.delete')}
              onPress={() =>
                setLoss({ act: () => recordings.remove(id).catch(toast.error) })
              }
            />
          )}
        </>
      )}
      {loss && (
        <Dialog
          title={t('listening.record.deleteTitle')}
          text={t(
            take || isRecording
              ? 'listening.record.leaveText'
              : 'listening.record.deleteText',
          )}
          confirmLabel={t('common.delete')}
          onConfirm={() => {
            setLoss(null);
            loss.act();
          }}
          onClose={() => setLoss(null)}
        />
      )}
    </View>
  );
};

export default RecordingControls;
