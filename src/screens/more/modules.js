import { faLock } from '@fortawesome/free-solid-svg-icons';
import { ROUTES } from '../../constants/routes.js';

// The tiles of More, in order: {route, icon, titleKey}.
export const MODULES = [
  { route: ROUTES.focus, icon: faLock, titleKey: 'focus.title' },
];
