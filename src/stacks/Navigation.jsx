import {
  DefaultTheme,
  createStaticNavigation,
  getStateFromPath,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useTheme } from '../context/ThemeContext';
import { isBrowser } from '../device/links';
import { APP_SCHEME, parseInviteLink } from '../rules/inviteLinks.js';
import { preloadScreens } from './lazyScreen';
import { ROOT_STACKS } from './rootStacks.js';
import { useBrowserPage } from './useBrowserPage';
import { useInviteOpener } from './useInviteOpener.js';
import { useStage } from './useStage.js';
import { useUpdateOffer } from './useUpdateOffer.js';

// The first screen gets the processor to itself for this long.
const PRELOAD_AFTER_MS = 500;
const TITLE = { enabled: false };

// A browser's Back can reach an address of an earlier stage. It leads to the first screen.
const readAddress = (path, config) =>
  getStateFromPath(path, config) ?? {
    routes: [{ name: config.initialRouteName }],
  };

const STAGES = Object.fromEntries(
  Object.entries(ROOT_STACKS).map(([stage, stack]) => [
    stage,
    {
      Root: createStaticNavigation(stack),
      linking: {
        enabled: true,
        prefixes: [APP_SCHEME],
        // Invites take their own way, which keeps a secret out of route params.
        filter: url => !parseInviteLink(url),
        ...(isBrowser && { getStateFromPath: readAddress }),
        config: { initialRouteName: stack.config.initialRouteName },
      },
    },
  ]),
);

const Navigation = () => {
  const { isDark, colors } = useTheme();
  const stage = useStage();
  const { Root, linking } = STAGES[stage];
  const navigator = useNavigationContainerRef();
  const openInvite = useInviteOpener(navigator);
  const restoreFocus = useBrowserPage();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        primary: colors.leaf,
        background: colors.page,
        card: colors.paper,
        text: colors.ink,
        border: colors.line,
        notification: colors.alarm,
      },
    }),
    [isDark, colors],
  );

  useUpdateOffer();
  useEffect(() => {
    if (stage === 'ready') {
      const timer = setTimeout(preloadScreens, PRELOAD_AFTER_MS);
      return () => clearTimeout(timer);
    }
  }, [stage]);

  return (
    <Root
      ref={navigator}
      onReady={openInvite}
      onStateChange={restoreFocus}
      theme={theme}
      linking={linking}
      documentTitle={TITLE}
    />
  );
};

export default Navigation;
