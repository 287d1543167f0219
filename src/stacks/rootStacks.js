import { ROUTES } from '../constants/routes.js';
import TabStack from './TabStack';
import { createStack } from './createStack';
import { lazyScreen } from './lazyScreen';
import { screensOf } from './screensOf.js';

// The root stack of each stage that `useStage` names.
export const ROOT_STACKS = {
  signedOut: createStack(ROUTES.welcome, screensOf('signedOut')),
  firstSync: createStack(ROUTES.firstSync, {
    [ROUTES.firstSync]: lazyScreen(
      'setup',
      () => import('../screens/onboarding/FirstSync'),
    ),
  }),
  setup: createStack(ROUTES.pickHabits, {
    [ROUTES.pickHabits]: lazyScreen(
      'setup/habits',
      () => import('../screens/onboarding/PickHabits'),
    ),
    [ROUTES.pickReminders]: lazyScreen(
      'setup/reminders/:kinds',
      () => import('../screens/onboarding/PickReminders'),
    ),
  }),
  ready: createStack(ROUTES.tabs, {
    [ROUTES.tabs]: TabStack,
    ...screensOf('root'),
  }),
};
