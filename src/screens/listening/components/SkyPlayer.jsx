import { faChevronDown } from '@fortawesome/free-solid-svg-icons';
import { lightFormat } from 'date-fns/lightFormat';
import { useState } from 'react';
import { View } from 'react-native';
import SkyScene from '../../../components/SkyScene';
import BackButton from '../../../components/common/BackButton';
import Icon from '../../../components/common/Icon';
import Text from '../../../components/common/Text';
import Touchable from '../../../components/common/Touchable';
import { useColumn } from '../../../components/common/useColumn.js';
import PlayButton from '../../../components/listening/PlayButton';
import SkipButton from '../../../components/listening/SkipButton';
import SpeedButton from '../../../components/listening/SpeedButton';
import { HEADER_TEXT_SCALE, SKY } from '../../../constants/tokens.js';
import { useApp } from '../../../context/AppContext';
import { useLayout } from '../../../context/useLayout.js';
import { skyAt } from '../../../rules/sunTimes.js';
import Scrubber from './Scrubber';

// Below this stop the sky is too light for white words.
const DARK_SKY = SKY.stops[2];
// In a lower window the controls reach into the bright sky, and need a ground of their own.
const RIDGE_HOLDS_CONTROLS_FROM = 560;

/**
 * The full-screen player. Its children are the words. The controls show while it `isOn`,
 * with `action`, `{icon, label, onPress}`, as the last of them.
 */
const SkyPlayer = ({ title, subtitle, isOn, action, horizon, children }) => {
  const { clock } = useApp();
  const { height, clearance } = useLayout();
  const { sides } = useColumn('reading');
  const [sky] = useState(() =>
    skyAt(clock.today(), lightFormat(clock.now(), 'HH:mm'), clock.timeZone()),
  );

  return (
    <SkyScene sky={sky}>
      <View
        testID={sky}
        className="shrink"
        style={[
          sides,
          {
            height: height * DARK_SKY,
            paddingTop: Math.max(clearance.top, 12),
          },
        ]}
      >
        <View className="-mx-3 min-h-14 flex-row items-center pr-12">
          <BackButton closes kind="glass" icon={faChevronDown} />
          <View className="flex-1 items-center">
            <Text
              variant="item"
              tone="white"
              level={1}
              numberOfLines={1}
              maxFontSizeMultiplier={HEADER_TEXT_SCALE}
            >
              {title}
            </Text>
            <Text
              variant="caption"
              tone="white"
              numberOfLines={1}
              maxFontSizeMultiplier={HEADER_TEXT_SCALE}
            >
              {subtitle}
            </Text>
          </View>
        </View>
        <View className="flex-1 gap-3 pt-5">{children}</View>
      </View>
      <View className="grow items-center pt-1" style={sides}>
        {horizon}
      </View>
      {isOn && (
        <View
          className={`gap-1 ${height < RIDGE_HOLDS_CONTROLS_FROM ? 'bg-groveDeep' : ''}`}
          style={[sides, { paddingBottom: clearance.bottom + 24 }]}
        >
          <Scrubber />
          <View className="w-full max-w-sm flex-row items-center justify-between self-center">
            <SpeedButton onSky />
            <SkipButton way="back" tone="white" />
            <PlayButton onSky />
            <SkipButton way="forward" tone="white" />
            <Touchable
              label={action.label}
              onPress={action.onPress}
              className="items-center justify-center rounded-full"
            >
              <Icon icon={action.icon} size={18} tone="white" />
            </Touchable>
          </View>
        </View>
      )}
    </SkyScene>
  );
};

export default SkyPlayer;
