import { render } from '@testing-library/react-native';
import ToastHost from '../../src/components/common/ToastHost';
import { AppProvider } from '../../src/context/AppContext';
import Navigation from '../../src/stacks/Navigation';

/** Renders the phone's own components, not their browser twins, over a stand-in phone. */
export const renderApp = phone =>
  render(
    <AppProvider app={phone}>
      <Navigation />
      <ToastHost />
    </AppProvider>,
  );
