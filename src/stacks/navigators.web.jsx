// In a browser the stock navigators restyle every tab on a tab change, and throw a
// covered screen's layout away. These have the same routers, and only draw differently.
import {
  StackActions,
  StackRouter,
  TabRouter,
  createNavigatorFactory,
  useNavigationBuilder,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import Scene from './components/Scene.web';

const drawScene = (state, { route: { key }, render }, isWanted) => (
  <Scene
    key={key}
    isInFront={key === state.routes[state.index].key}
    isWanted={isWanted}
  >
    {render()}
  </Scene>
);

// A scene that moved in the page would be laid out again. A new one goes last, where
// the Tab key leads from the control that opened it.
const useOldestFirst = routes => {
  const [known] = useState(() => new Map());
  known.forEach(
    (_, key) => routes.some(route => route.key === key) || known.delete(key),
  );
  routes.forEach(route => known.set(route.key, route));
  return [...known.values()];
};

const Stack = props => {
  const { state, descriptors, describe, navigation, render } =
    useNavigationBuilder(StackRouter, props);
  const routes = useOldestFirst([...state.routes, ...state.preloadedRoutes]);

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

  return render(
    routes.map(route =>
      drawScene(state, descriptors[route.key] ?? describe(route, true), true),
    ),
  );
};

const Tabs = ({ tabBar, ...props }) => {
  const { state, descriptors, navigation, render } = useNavigationBuilder(
    TabRouter,
    props,
  );

  return render(
    <>
      {state.routes.map(({ key }) =>
        drawScene(
          state,
          descriptors[key],
          state.preloadedRouteKeys.includes(key),
        ),
      )}
      {tabBar({ state, descriptors, navigation })}
    </>,
  );
};

export const createStackNavigator = createNavigatorFactory(Stack);
export const createTabNavigator = createNavigatorFactory(Tabs);
