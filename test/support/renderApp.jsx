import { execFileSync } from 'node:child_process';
import { timeoutManager } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import ToastHost from '../../src/components/common/ToastHost';
import { AppProvider } from '../../src/context/AppContext';
import Navigation from '../../src/stacks/Navigation';
import { preloadScreens } from '../../src/stacks/lazyScreen';

// Every screen's first import is compiled on the spot.
const COMPILE_MS = 600000;

/** Loads the screens, and turns class names into a phone's styles as Metro does. */
export const setUpScreens = () => {
  const css = execFileSync(
    process.execPath,
    [
      require.resolve('tailwindcss/lib/cli.js'),
      '--no-autoprefixer',
      '--input',
      'global.css',
    ],
    { env: { NATIVEWIND_OS: 'ios' }, stdio: 'pipe', encoding: 'utf8' },
  );
  setupAllComponents();
  beforeEach(() =>
    registerCSS(css, { inlineRem: 16, ignorePropertyWarningRegex: ['^--tw-'] }),
  );

  // A cached query would otherwise keep Jest waiting for five minutes.
  timeoutManager.setTimeoutProvider({
    setTimeout: (work, ms) => setTimeout(work, ms).unref(),
    clearTimeout,
    setInterval,
    clearInterval,
  });

  jest.setTimeout(COMPILE_MS);
  beforeAll(preloadScreens);
  // The app's own preloading must be over before Jest takes the modules away.
  afterAll(preloadScreens);
};

/** Renders the phone's own components, not their browser twins, over a stand-in phone. */
export const renderApp = phone =>
  render(
    <AppProvider app={phone}>
      <Navigation />
      <ToastHost />
    </AppProvider>,
  );
