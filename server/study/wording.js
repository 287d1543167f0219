import { createInstance } from 'i18next';
import * as en from '../../src/localization/en/index.js';
import * as es from '../../src/localization/es/index.js';
import * as sv from '../../src/localization/sv/index.js';
import { describeRef } from '../../src/rules/bible/describeRef.js';

const i18n = createInstance();
i18n.init({
  initAsync: false,
  resources: {
    en: { translation: en },
    es: { translation: es },
    sv: { translation: sv },
  },
});

export const say = (key, language) => i18n.t(key, { lng: language });

export const nameOf = (ref, language) =>
  describeRef(ref, i18n.getFixedT(language));
