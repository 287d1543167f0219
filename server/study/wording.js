import { createInstance } from 'i18next';
import * as en from '../../src/localization/en/index.js';
import * as es from '../../src/localization/es/index.js';
import * as sv from '../../src/localization/sv/index.js';
import { describeRef } from '../../src/rules/bible/describeRef.js';

const i18n = createInstance();
i18n.init({
  initAsync: false,
  resources: { en: { translation: en }, es: { translation: es }, sv: { translation: sv } },
});

export const say = (key, language) => i18n.t(key, { lng: language });

export const nameOf = (ref, language) => describeRef(ref, i18n.getFixedT(language));

const EXCERPT_CHARACTERS = 520;

/** The start of a text, to the end of a sentence where one is near. */
export const shorten = (text, most = EXCERPT_CHARACTERS) => {
  const line = text.replace(/\s+/g, ' ').trim();
  if (line.length <= most) {
    return line;
  }
  const start = line.slice(0, most);
  const [sentences = ''] = /^.*[.!?][”’]?(?= [\p{Lu}“])/u.exec(start) ?? [];
  return sentences.length > most / 2 ? sentences : `${start.replace(/ \S*$/, '')}…`;
};
