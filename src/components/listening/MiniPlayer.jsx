import { Suspense, lazy } from 'react';
import { View } from 'react-native';
import { LAYOUT } from '../../constants/tokens.js';
import { useLayout } from '../../context/useLayout.js';

const PlayerPill = lazy(() => import('./PlayerPill'));

/** The player, floating above the tab bar. */
const MiniPlayer = () => {
  const { clearance } = useLayout();

  return (
    <View
      pointerEvents="box-none"
      className="absolute right-4 items-center"
      style={{
        left: clearance.left + 16,
        bottom: clearance.bottom - LAYOUT.playerHeight,
      }}
    >
      <View className="w-full max-w-[480px]">
        <Suspense>
          <PlayerPill />
        </Suspense>
      </View>
    </View>
  );
};

export default MiniPlayer;
