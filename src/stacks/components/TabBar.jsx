import { useCallback } from 'react';
import { View } from 'react-native';
import Tuck from '../../components/common/Tuck';
import { useIsKeyboardShown } from '../../components/common/useIsKeyboardShown.js';
import { LAYOUT } from '../../constants/tokens.js';
import { useTheme } from '../../context/ThemeContext';
import { useLayout } from '../../context/useLayout.js';
import TabButton from './TabButton';
import { usePlayerToasts } from './usePlayerToasts.js';
import { useReminderTaps } from './useReminderTaps.js';
import { useTabPreload } from './useTabPreload.js';

const PILL = {
  width: '100%',
  maxWidth: LAYOUT.formWidth,
  height: LAYOUT.tabBarHeight,
};
const RAIL = { width: LAYOUT.railWidth, height: 380, maxHeight: '94%' };

/** The floating pill, which stands upright at the left of a wide window. */
const TabBar = ({ state, descriptors, navigation }) => {
  const { shadows } = useTheme();
  const { isWide, isCramped, tabBarBottom, clearance } = useLayout();
  const isKeyboardShown = useIsKeyboardShown();
  const isTucked =
    !isWide && descriptors[state.routes[state.index].key].options.isTucked;
  usePlayerToasts();
  useReminderTaps(navigation);
  useTabPreload(navigation, state.routes[state.index].name);

  // The chosen tab's stack answers the event by returning to its root.
  const press = useCallback(
    (target, name) => {
      navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
      navigation.navigate(name);
    },
    [navigation],
  );

  if (isKeyboardShown && !isWide) {
    return null;
  }
  return (
    <View
      role="navigation"
      pointerEvents="box-none"
      className={`absolute items-center justify-center ${isWide ? 'inset-y-0' : 'inset-x-4'}`}
      style={isWide ? { left: clearance.left + 16 } : { bottom: tabBarBottom }}
    >
      <Tuck
        isTucked={isTucked}
        distance={tabBarBottom + 2 * LAYOUT.tabBarHeight}
        style={isWide ? RAIL : PILL}
      >
        <View
          role="tablist"
          aria-hidden={isTucked}
          className={`flex-1 web:transition-[visibility] web:duration-200 ${isTucked ? 'web:invisible' : ''} rounded-full border border-rim bg-paper ${isWide ? 'py-4' : 'flex-row px-2'}`}
          style={shadows.floating}
        >
          {state.routes.map(({ key, name }, index) => (
            <TabButton
              key={key}
              routeKey={key}
              name={name}
              {...descriptors[key].options.button}
              isChosen={index === state.index}
              fitsLabel={isCramped}
              onPress={press}
            />
          ))}
        </View>
      </Tuck>
    </View>
  );
};

export default TabBar;
