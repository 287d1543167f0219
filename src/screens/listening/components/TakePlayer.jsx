import { faPlay, faStop } from '@fortawesome/free-solid-svg-icons';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Video from 'react-native-video';
import Button from '../../../components/common/Button';
import { useApp } from '../../../context/AppContext';
import { useToast } from '../../../context/ToastContext';
import { Refusal } from '../../../rules/Refusal.js';

/** Plays a recording. Video is mounted only meanwhile, because it takes over the audio session. */
const TakePlayer = ({ findUri }) => {
  const { t } = useTranslation();
  const { player } = useApp();
  const toast = useToast();
  const [source, setSource] = useState(null);
  const stop = () => setSource(null);

  const play = async () => {
    await player.pause();
    setSource({ uri: await findUri() });
  };
  const fail = () => {
    stop();
    toast.error(new Refusal('listening.errors.badRecording'));
  };

  return (
    <View className="grow">
      <Button
        kind="secondary"
        icon={source ? faStop : faPlay}
        label={t(source ? 'listening.stop' : 'listening.listen')}
        onPress={source ? stop : () => play().catch(toast.error)}
      />
      {source && (
        <View aria-hidden className="h-0 w-0 overflow-hidden">
          <Video
            source={source}
            ignoreSilentSwitch="ignore"
            onEnd={stop}
            onError={fail}
          />
        </View>
      )}
    </View>
  );
};

export default TakePlayer;
