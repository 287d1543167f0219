import { useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import './global.css';
import GestureRoot from './src/components/common/GestureRoot';
import ToastHost from './src/components/common/ToastHost';
import { AppProvider } from './src/context/AppContext';
import * as device from './src/device';
import { launchApp } from './src/launchApp';
import { createTranslator } from './src/localization/translator.js';
import LaunchFailed from './src/screens/launch/LaunchFailed';
import Navigation from './src/stacks/Navigation';

const App = () => {
  const [{ app, error }, setLaunch] = useState({});

  const launch = () => {
    launchApp().then(
      launched => setLaunch({ app: launched }),
      failure => setLaunch({ error: failure }),
    );
  };
  useEffect(launch, []);

  return (
    <GestureRoot>
      <SafeAreaProvider>
        {error && (
          <LaunchFailed
            i18n={createTranslator({ device })}
            error={error}
            onRetry={launch}
          />
        )}
        {app && (
          <AppProvider app={app}>
            <Navigation />
            <ToastHost />
          </AppProvider>
        )}
      </SafeAreaProvider>
    </GestureRoot>
  );
};

export default App;
