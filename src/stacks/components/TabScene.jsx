import { useNavigationState, useRoute } from '@react-navigation/native';
import { View } from 'react-native';
import MiniPlayer from '../../components/listening/MiniPlayer';
import { TABS } from '../../constants/routes.js';
import {
  UnderPlayerContext,
  UnderTabsContext,
} from '../../context/useLayout.js';
import { usePlayer } from '../../context/usePlayer.js';
import { isActive } from '../../stores/player.js';

// A browser keeps every visited tab in the page, where the keyboard would reach it.
const TabScene = ({ children }) => {
  const { key, name } = useRoute();
  const isChosen = useNavigationState(
    state => state.routes[state.index].key === key,
  );
  // The Reader has an audio bar of its own.
  const hasPlayer = usePlayer(isActive) && name !== TABS.bible;

  return (
    <UnderTabsContext.Provider value>
      <View className={`flex-1 ${isChosen ? '' : 'web:invisible'}`}>
        <UnderPlayerContext.Provider value={hasPlayer}>
          {children}
          {isChosen && <MiniPlayer isShown={hasPlayer} />}
        </UnderPlayerContext.Provider>
      </View>
    </UnderTabsContext.Provider>
  );
};

export default TabScene;
