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

/**
 * The controls for whatever is playing. Its title leads there, unless it `isInView`.
 * `inCard` puts the title above the buttons, for want of room.
 */
const PlayerPill = ({ isInView, inCard }) => {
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
      className={`flex-row items-center border bg-paper ${inCard ? 'flex-wrap justify-evenly rounded-3xl border-line px-4 pb-3' : 'rounded-full border-rim pl-4 pr-1.5'}`}
      style={inCard ? undefined : [SIZE, shadows.floating]}
    >
      <Title
        onPress={() =>
          navigation.navigate(...screenOf(programme, spoken ?? item.part))
        }
        className={`justify-center gap-1.5 ${inCard ? 'w-full py-3' : 'flex-1'}`}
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
