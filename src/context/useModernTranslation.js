import { useInstalledPacks, useReadingTranslation } from './useLibrary.js';
import { pickTranslation } from '../rules/bible/translations.js';

const OLD_WORDING = [
  'asv',
  'darby',
  'geneva',
  'kjv',
  'sblgnt',
  'webster',
  'wlc',
  'ylt',
];

/** The reader's translation, unless its language is older than Spurgeon's updated prose. */
export const useModernTranslation = () => {
  const installed = useInstalledPacks();
  const own = useReadingTranslation();
  return OLD_WORDING.includes(own) ? pickTranslation(installed) : own;
};
