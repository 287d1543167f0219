import { useTranslation } from 'react-i18next';
import Ring from '../../../components/common/Ring';
import Text from '../../../components/common/Text';
import { usePlayer } from '../../../context/usePlayer.js';
import SkyNote from './SkyNote';

/** Counts down the pause in which the listener says the verse. */
const PauseRing = ({ durationMs }) => {
  const { t } = useTranslation();
  const secondsLeft = usePlayer(state =>
    Math.ceil((durationMs - state.positionMs) / 1000),
  );

  return (
    <SkyNote
      text={t('listening.radio.sayItBack')}
      leading={
        <Ring
          size={64}
          tone="white"
          track="groveTrack"
          progress={(secondsLeft * 1000) / durationMs}
        >
          <Text
            variant="section"
            tone="white"
            aria-hidden
            maxFontSizeMultiplier={1.3}
          >
            {secondsLeft}
          </Text>
        </Ring>
      }
    />
  );
};

export default PauseRing;
