import { useTranslation } from 'react-i18next';
import { useInstalledPacks } from '../../context/useLibrary.js';
import { pickTranslation } from '../../rules/bible/translations.js';

/** The whole Bible in the user's language, for the books that a Greek or Hebrew text lacks. */
export const useUsualTranslation = () =>
  pickTranslation(useInstalledPacks(), null, useTranslation().i18n.language);
