import { ROUTES } from '../constants/routes.js';
import { createStack } from './createStack';
import { screensOf } from './screensOf.js';

export default createStack(ROUTES.pray, screensOf('pray'));
