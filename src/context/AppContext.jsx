import {
  QueryClient,
  QueryClientProvider,
  notifyManager,
} from '@tanstack/react-query';
import { createContext, useContext, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useStore } from 'zustand';
import { FormatProvider } from './FormatProvider';
import { ThemeProvider } from './ThemeContext';
import { ToastProvider } from './ToastContext';

const AppContext = createContext(null);

/** The running stores and services: those of createApp and, once signed in, of openAccount. */
export const useApp = () => useContext(AppContext);

// A result is drawn in the frame in which it arrives, and not after a timer.
notifyManager.setScheduler(queueMicrotask);

// Offline, a query fails at once and the screen offers Retry.
const QUERY_DEFAULTS = {
  queries: { networkMode: 'always', retry: false },
  mutations: { networkMode: 'always' },
};

const AccountScope = ({ stores, children }) => {
  const queryClient = useMemo(
    () => new QueryClient({ defaultOptions: QUERY_DEFAULTS }),
    [],
  );

  return (
    <AppContext.Provider value={stores}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </AppContext.Provider>
  );
};

export const AppProvider = ({ app, children }) => {
  const account = useStore(app.session, state => state.account);
  const theme = useStore(app.preferences, state => state.theme);
  // Each useTranslation copies the instance's own properties, and an heir has none.
  const i18n = useMemo(() => Object.create(app.i18n), [app]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider choice={theme}>
        <ToastProvider>
          {/* The key drops every screen and cached reply when the account changes. */}
          <AccountScope key={account?.accountId} stores={account ?? app}>
            <FormatProvider device={app.device}>{children}</FormatProvider>
          </AccountScope>
        </ToastProvider>
      </ThemeProvider>
    </I18nextProvider>
  );
};
