import { ROUTES } from '../constants/routes.js';
import Today from '../screens/today/Today';
import { createStack } from './createStack';

export default createStack(ROUTES.today, {
  [ROUTES.today]: { screen: Today, linking: { path: 'today' } },
});
