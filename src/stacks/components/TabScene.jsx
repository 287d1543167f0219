import { useNavigationState, useRoute } from '@react-navigation/native';
import { View } from 'react-native';
import { UnderTabsContext } from '../../context/useLayout.js';

// A browser keeps every visited tab in the page, where the keyboard would reach it.
const TabScene = ({ children }) => {
  const { key } = useRoute();
  const isChosen = useNavigationState(
    state => state.routes[state.index].key === key,
  );

  return (
    <UnderTabsContext.Provider value>
      <View className={`flex-1 ${isChosen ? '' : 'web:invisible'}`}>
        {children}
      </View>
    </UnderTabsContext.Provider>
  );
};

export default TabScene;
