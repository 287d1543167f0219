import { useTranslation } from 'react-i18next';
import { SLEEP_MINUTES } from '../../constants/listening.js';
import { MINUTE_MS } from '../../constants/time.js';
import { useApp } from '../../context/AppContext';
import { useToast } from '../../context/ToastContext';
import { useFormat } from '../../context/useFormat.js';
import { usePlayer } from '../../context/usePlayer.js';
import ChipGroup from '../common/ChipGroup';

const SleepChoice = () => {
  const { t } = useTranslation();
  const { player, clock } = useApp();
  const format = useFormat();
  const toast = useToast();
  const { at, afterTrack } = usePlayer(state => state.sleep);
  const hasChapters = usePlayer(state => Boolean(state.programme?.translation));

  const options = [
    { value: 'off', label: t('common.off') },
    at && {
      value: 'running',
      label: t('listening.sleepsAt', { time: format.moment(at) }),
      sleep: () => ({ at }),
    },
    ...SLEEP_MINUTES.map(minutes => ({
      value: minutes,
      label: t('listening.minutes', { minutes }),
      sleep: () => ({ at: clock.now().getTime() + minutes * MINUTE_MS }),
    })),
    hasChapters && {
      value: 'chapter',
      label: t('listening.endOfChapter'),
      sleep: () => ({ afterTrack: true }),
    },
  ].filter(Boolean);

  return (
    <ChipGroup
      label={t('listening.sleepTimer')}
      options={options}
      value={(at && 'running') || (afterTrack && 'chapter') || 'off'}
      onChange={chosen =>
        player
          .setSleep(options.find(({ value }) => value === chosen).sleep?.())
          .catch(toast.error)
      }
    />
  );
};

export default SleepChoice;
