import { ROUTES } from '../../constants/routes.js';
import { lazyScreen } from '../lazyScreen';

export const signedOut = {
  [ROUTES.joinPlan]: lazyScreen(
    'join/plan/:code?',
    () => import('../../screens/plans/JoinPlan'),
  ),
};

export const root = {
  ...signedOut,
  [ROUTES.plans]: lazyScreen(
    'plans',
    () => import('../../screens/plans/Plans'),
  ),
  [ROUTES.newPlan]: lazyScreen(
    'plans/new',
    () => import('../../screens/plans/NewPlan'),
  ),
  [ROUTES.customPlan]: lazyScreen(
    'plans/custom',
    () => import('../../screens/plans/CustomPlan'),
  ),
  [ROUTES.importPlan]: lazyScreen(
    'plans/import',
    () => import('../../screens/plans/ImportPlan'),
  ),
  [ROUTES.todaysPlan]: lazyScreen(
    'portion/:habit',
    () => import('../../screens/plans/TodaysPlan'),
  ),
  [ROUTES.planDetail]: lazyScreen(
    'plan/:id',
    () => import('../../screens/plans/PlanDetail'),
  ),
  [ROUTES.planDays]: lazyScreen(
    'plan/:id/days',
    () => import('../../screens/plans/PlanDays'),
  ),
  [ROUTES.planReading]: lazyScreen(
    'plan/:id/day/:day',
    () => import('../../screens/plans/PlanReading'),
  ),
};
