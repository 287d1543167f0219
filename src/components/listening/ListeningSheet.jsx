import { faDownload, faStop } from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SKIPS, SPEED } from '../../constants/listening.js';
import { ROUTES } from '../../constants/routes.js';
import { useApp } from '../../context/AppContext';
import { useToast } from '../../context/ToastContext';
import { useFormat } from '../../context/useFormat.js';
import { usePlayer } from '../../context/usePlayer.js';
import { usePrefs } from '../../context/useRecords.js';
import { secondsOf } from '../../rules/listening/skip.js';
import ChipGroup from '../common/ChipGroup';
import Row from '../common/Row';
import Sheet from '../common/Sheet';
import Text from '../common/Text';
import SleepChoice from './SleepChoice';
import Slider from './Slider';

const ListeningSheet = ({ offersStop, onClose }) => {
  const { t } = useTranslation();
  const { player } = useApp();
  const navigation = useNavigation();
  const format = useFormat();
  const toast = useToast();
  const prefs = usePrefs('audioPrefs');
  const item = usePlayer(state => state.item);
  const [dragged, setDragged] = useState(null);
  const speed = `${format.number(dragged ?? prefs.speed)}×`;

  const choose = choices =>
    player
      .choose(choices)
      .catch(toast.error)
      .finally(() => setDragged(null));
  const skipLabel = skip =>
    secondsOf(skip)
      ? t('listening.seconds', { seconds: secondsOf(skip) })
      : t(`listening.skips.${skip}`);

  return (
    <Sheet title={t('listening.options')} onClose={onClose}>
      {item && (
        <Text variant="small" tone="inkSoft">
          {item.title} · {item.subtitle}
        </Text>
      )}
      <View>
        <View aria-hidden className="flex-row items-center justify-between">
          <Text variant="overline" tone="inkSoft">
            {t('listening.speed')}
          </Text>
          <Text variant="item">{speed}</Text>
        </View>
        <Slider
          label={t('listening.speed')}
          text={speed}
          value={prefs.speed}
          {...SPEED}
          onSlide={setDragged}
          onChange={next => choose({ speed: next })}
        />
      </View>
      <ChipGroup
        label={t('listening.skipBy')}
        options={SKIPS.map(value => ({ value, label: skipLabel(value) }))}
        value={prefs.skip}
        onChange={skip => choose({ skip })}
      />
      <SleepChoice />
      {offersStop && (
        <View className="border-t border-line">
          <Row
            icon={faDownload}
            label={t('listening.downloads.title')}
            onPress={() => {
              onClose();
              navigation.navigate(ROUTES.audioDownloads);
            }}
          />
          <Row
            icon={faStop}
            tone="leaf"
            label={t('listening.stop')}
            onPress={player.stop}
          />
        </View>
      )}
    </Sheet>
  );
};

export default ListeningSheet;
