import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ROUTES } from '../../constants/routes.js';
import { LAYOUT } from '../../constants/tokens.js';
import { useTheme } from '../../context/ThemeContext';
import { useFormat } from '../../context/useFormat.js';
import { usePlayer, useSpokenVerse, verseOf } from '../../context/usePlayer.js';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import PlayButton from './PlayButton';
import SkipButton from './SkipButton';
import SpeedButton from './SpeedButton';
import TrackProgress from './TrackProgress';

const SIZE = { minHeight: LAYOUT.playerHeight };

const screenOf = ({ kind, date, part }, passage) =>
  ({
    devotional: [ROUTES.devotionalListen, { date, part }],
    radio: [ROUTES.radioPlayer],
  })[kind] ?? [ROUTES.passage, { passage }];

/** The controls for whatever is playing. Its title leads there, unless it `isInView`. */
const PlayerPill = ({ isInView }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { shadows } = useTheme();
  const programme = usePlayer(state => state.programme);
  const item = usePlayer(state => state.item);
  const verse = usePlayer(verseOf);
  const spoken = useSpokenVerse();
  const Title = isInView ? View : Touchable;

  return (
    <View
      role="region"
      aria-label={t('listening.player')}
      className="flex-row items-center rounded-full border border-rim bg-paper pl-5 pr-2"
      style={[SIZE, shadows.floating]}
    >
      <Title
        onPress={() =>
          navigation.navigate(...screenOf(programme, spoken ?? item.part))
        }
        className="flex-1 justify-center gap-1.5"
      >
        <Text variant="label" numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {verse ? format.ref(verse) : item?.title}
        </Text>
        <TrackProgress />
      </Title>
      <SkipButton way="back" />
      <PlayButton />
      <SkipButton way="forward" />
      <SpeedButton />
    </View>
  );
};

export default memo(PlayerPill);
