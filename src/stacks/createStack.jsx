import { ErrorBoundary } from 'react-error-boundary';
import { reportCrash } from '../device/crashReports';
import CrashedScreen from './components/CrashedScreen';
import { createStackNavigator } from './navigators';

const guardScreen = ({ children }) => (
  <ErrorBoundary FallbackComponent={CrashedScreen} onError={reportCrash}>
    {children}
  </ErrorBoundary>
);

/**
 * A native stack whose screens draw their own headers and crash alone. Its first
 * screen stays underneath when a link opens a later one.
 */
export const createStack = (initialRouteName, screens) =>
  createStackNavigator({
    initialRouteName,
    screenOptions: {
      headerShown: false,
      // iOS 26 would go back on any swipe, even one that turns a chapter or moves a slider.
      fullScreenGestureEnabled: false,
    },
    screenLayout: guardScreen,
    screens,
  });
