import { execFileSync } from 'node:child_process';
import { render } from '@testing-library/react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import ToastHost from '../../src/components/common/ToastHost';
import { AppProvider } from '../../src/context/AppContext';
import Navigation from '../../src/stacks/Navigation';

/** Turns class names into a phone's styles in each test, as Metro does in the app. */
export const setUpStyles = () => {
  const css = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli.js'), '--input', 'global.css'],
    { env: { NATIVEWIND_OS: 'ios' }, stdio: 'pipe', encoding: 'utf8' },
  );
  setupAllComponents();
  beforeEach(() =>
    registerCSS(css, { inlineRem: 16, ignorePropertyWarningRegex: ['^--tw-'] }),
  );
};

/** Renders the phone's own components, not their browser twins, over a stand-in phone. */
export const renderApp = phone =>
  render(
    <AppProvider app={phone}>
      <Navigation />
      <ToastHost />
    </AppProvider>,
  );
