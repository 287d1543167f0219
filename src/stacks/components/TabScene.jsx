import { useIsFocused, useRoute } from '@react-navigation/native';
import MiniPlayer from '../../components/listening/MiniPlayer';
import { TABS } from '../../constants/routes.js';
import {
  UnderPlayerContext,
  UnderTabsContext,
} from '../../context/useLayout.js';
import { usePlayer } from '../../context/usePlayer.js';
import { isActive } from '../../stores/player.js';

const TabScene = ({ children }) => {
  const { name } = useRoute();
  const isFocused = useIsFocused();
  // The Reader has an audio bar of its own.
  const hasPlayer = usePlayer(isActive) && name !== TABS.bible;

  return (
    <UnderTabsContext.Provider value>
      <UnderPlayerContext.Provider value={hasPlayer}>
        {children}
        {isFocused && hasPlayer && <MiniPlayer />}
      </UnderPlayerContext.Provider>
    </UnderTabsContext.Provider>
  );
};

export default TabScene;
