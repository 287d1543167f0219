import { faHeadphones } from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import { useApp } from '../../context/AppContext';
import { useToast } from '../../context/ToastContext';
import { useReadingTranslation } from '../../context/useLibrary.js';
import { usePlayer } from '../../context/usePlayer.js';
import { isActive } from '../../stores/player.js';
import Button from '../common/Button';
import PlayerPill from './PlayerPill';

/** Plays a day of a plan, and turns into its controls. */
const ListenToPortion = ({ planId, day: { dayIndex, refs } }) => {
  const { t } = useTranslation();
  const { player } = useApp();
  const toast = useToast();
  const translation = useReadingTranslation();
  const isPlaying = usePlayer(
    state =>
      isActive(state) &&
      state.programme.planId === planId &&
      state.programme.dayIndex === dayIndex,
  );

  return isPlaying ? (
    <PlayerPill inCard />
  ) : (
    <Button
      kind="secondary"
      icon={faHeadphones}
      label={t('listening.listen')}
      onPress={() =>
        player
          .start({ kind: 'plan', translation, planId, dayIndex, refs })
          .catch(toast.error)
      }
    />
  );
};

export default ListenToPortion;
