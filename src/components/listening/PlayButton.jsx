import { faPause, faPlay } from '@fortawesome/free-solid-svg-icons';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useApp } from '../../context/AppContext';
import { useTheme } from '../../context/ThemeContext';
import { useToast } from '../../context/ToastContext';
import { usePlayer } from '../../context/usePlayer.js';
import { isRunning } from '../../stores/player.js';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

// Every item loads for a moment. Only a longer wait is worth a spinner.
const SLOW_AFTER_MS = 700;

const useIsSlow = () => {
  const isLoading = usePlayer(state => state.status === 'loading');
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(
      () => setIsSlow(isLoading),
      isLoading ? SLOW_AFTER_MS : 0,
    );
    return () => clearTimeout(timer);
  }, [isLoading]);
  return isSlow;
};

const PlayButton = ({ onSky }) => {
  const { t } = useTranslation();
  const { player } = useApp();
  const { colors } = useTheme();
  const toast = useToast();
  const isPlaying = usePlayer(isRunning);
  const isSlow = useIsSlow();
  const tone = onSky ? 'groveDeep' : 'onFill';

  return (
    <Touchable
      label={t(isPlaying ? 'listening.pause' : 'listening.play')}
      onPress={() =>
        (isPlaying ? player.pause() : player.resume()).catch(toast.error)
      }
      className={`items-center justify-center rounded-full ${onSky ? 'h-[72px] w-[72px] bg-white' : 'bg-leaf'}`}
    >
      {isSlow ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        <Icon
          icon={isPlaying ? faPause : faPlay}
          size={onSky ? 26 : 18}
          tone={tone}
        />
      )}
    </Touchable>
  );
};

export default PlayButton;
