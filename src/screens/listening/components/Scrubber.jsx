import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Text from '../../../components/common/Text';
import Slider from '../../../components/listening/Slider';
import { useApp } from '../../../context/AppContext';
import { useToast } from '../../../context/ToastContext';
import { usePlayer } from '../../../context/usePlayer.js';
import { formatLength } from '../../../rules/listening/formatLength.js';

const toSeconds = ms => Math.floor(ms / 1000);

const Scrubber = () => {
  const { t } = useTranslation();
  const { player } = useApp();
  const toast = useToast();
  const total = usePlayer(({ item }) => toSeconds(item?.totalMs) || 1);
  const elapsed = usePlayer(
    ({ item, positionMs }) => toSeconds(item?.offsetMs + positionMs) || 0,
  );
  const [dragged, setDragged] = useState(null);
  const shown = dragged ?? elapsed;

  return (
    <View>
      <Slider
        onSky
        label={t('listening.position')}
        text={t('listening.timeOf', {
          time: formatLength(shown),
          total: formatLength(total),
        })}
        value={elapsed}
        max={total}
        step={1}
        keyStep={5}
        onSlide={setDragged}
        onChange={seconds =>
          player
            .seek(seconds * 1000)
            .catch(toast.error)
            .finally(() => setDragged(null))
        }
      />
      <View
        aria-hidden
        pointerEvents="none"
        className="-mt-3 flex-row justify-between"
      >
        <Text variant="caption" tone="white">
          {formatLength(shown)}
        </Text>
        <Text variant="caption" tone="white">
          −{formatLength(total - shown)}
        </Text>
      </View>
    </View>
  );
};

export default Scrubber;
