import { daysBetween } from '../../days.js';
import en from './en.js';
import es from './es.js';
import sv from './sv.js';

// The same questions in the same order in each language.
export const PROMPTS = { en, es, sv };

export const promptOn = (day, language) =>
  PROMPTS[language].at(daysBetween('2000-01-01', day) % en.length);

// Shares no factor with the count, so every prompt comes up, and tomorrow's not first.
const STRIDE = 7;

export const promptAfter = (prompt, language) => {
  const prompts = PROMPTS[language];
  return prompts[(prompts.indexOf(prompt) + STRIDE) % prompts.length];
};
