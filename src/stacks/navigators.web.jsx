// In a browser the stock navigators restyle every tab on a tab change, and throw a
// covered screen's layout away. These have the same routers, and only draw differently.
import {
  StackActions,
  StackRouter,
  TabRouter,
  createNavigatorFactory,
  useNavigationBuilder,
} from '@react-navigation/native';
import { useEffect } from 'react';
import Scene from './components/Scene.web';

const drawScenes = ({ state, descriptors }, isWanted) =>
  state.routes.map(({ key }, index) => (
    <Scene key={key} isInFront={index === state.index} isWanted={isWanted(key)}>
      {descriptors[key].render()}
    </Scene>
  ));

const Stack = props => {
  const built = useNavigationBuilder(StackRouter, props);
  const { navigation } = built;

  useEffect(
    () =>
      navigation.addListener?.('tabPress', () => {
        const { index, key } = navigation.getState();
        if (navigation.isFocused() && index > 0) {
          navigation.dispatch({ ...StackActions.popToTop(), target: key });
        }
      }),
    [navigation],
  );

  return built.render(drawScenes(built, () => true));
};

const Tabs = ({ tabBar, ...props }) => {
  const built = useNavigationBuilder(TabRouter, props);
  const { state, descriptors, navigation } = built;

  return built.render(
    <>
      {drawScenes(built, key => state.preloadedRouteKeys.includes(key))}
      {tabBar({ state, descriptors, navigation })}
    </>,
  );
};

export const createStackNavigator = createNavigatorFactory(Stack);
export const createTabNavigator = createNavigatorFactory(Tabs);
