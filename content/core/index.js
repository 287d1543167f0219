import { dailyReadings } from '../readings/readings.js';
import { kingJamesVersion } from './kingJamesVersion.js';
import { worldEnglishBible } from './worldEnglishBible.js';

// A recipe is a pack's description plus `readParts()`. These need only `npm ci`.
export const CORE_RECIPES = [
  worldEnglishBible,
  kingJamesVersion,
  dailyReadings,
];
