import {
  faBackwardFast,
  faBackwardStep,
  faForwardFast,
  faForwardStep,
} from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useApp } from '../../context/AppContext';
import { useTheme } from '../../context/ThemeContext';
import { useToast } from '../../context/ToastContext';
import { usePrefs } from '../../context/useRecords.js';
import { secondsOf } from '../../rules/listening/skip.js';
import Icon from '../common/Icon';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

const LOOKS = {
  back: {
    verse: faBackwardStep,
    chapter: faBackwardFast,
    arrow: 'M5 9A13 13 0 1 1 3 17M4 3V9.5H10',
  },
  forward: {
    verse: faForwardStep,
    chapter: faForwardFast,
    arrow: 'M27 9A13 13 0 1 0 29 17M28 3V9.5H22',
  },
};

/** `way` is back or forward. */
const SkipButton = ({ way, tone = 'ink' }) => {
  const { t } = useTranslation();
  const { player } = useApp();
  const { colors } = useTheme();
  const toast = useToast();
  const skip = usePrefs('audioPrefs')?.skip ?? 'verse';
  const seconds = secondsOf(skip);

  return (
    <Touchable
      label={t(`listening.${way}.${seconds ? 'seconds' : skip}`, { seconds })}
      onPress={() => player.skip(way === 'back' ? -1 : 1).catch(toast.error)}
      className="items-center justify-center rounded-full"
    >
      {seconds ? (
        <View aria-hidden className="items-center justify-center">
          <Svg width={32} height={32}>
            <Path
              d={LOOKS[way].arrow}
              stroke={colors[tone]}
              strokeWidth={2.25}
              strokeLinecap="round"
              strokeLinejoin="round"
              fill="none"
            />
          </Svg>
          <Text
            variant="tab"
            tone={tone}
            maxFontSizeMultiplier={1}
            className="absolute"
          >
            {seconds}
          </Text>
        </View>
      ) : (
        <Icon icon={LOOKS[way][skip]} size={18} tone={tone} />
      )}
    </Touchable>
  );
};

export default SkipButton;
