import { createInstance } from 'i18next';
import { LANGUAGES } from '../constants/languages.js';
import * as en from './en/index.js';
import * as es from './es/index.js';
import * as sv from './sv/index.js';

const resources = {
  en: { translation: { ...en } },
  es: { translation: { ...es } },
  sv: { translation: { ...sv } },
};

/** An i18next instance that follows the chosen language, or else the device's. */
export const createTranslator = ({ device, preferences }) => {
  const language = () =>
    [
      preferences?.getState().language,
      device.getLocale().slice(0, 2),
      'en',
    ].find(code => code in LANGUAGES);

  const i18n = createInstance();
  i18n.init({
    resources,
    lng: language(),
    fallbackLng: 'en',
    initAsync: false,
    // Unless it is named, every key is first tested for being a sentence.
    keySeparator: '.',
    // React Native shows text as text, so there is nothing to escape.
    interpolation: { escapeValue: false },
  });
  preferences?.subscribe(
    () => language() !== i18n.language && i18n.changeLanguage(language()),
  );
  return i18n;
};
