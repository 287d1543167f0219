const DEFAULTS = ['bsb', 'web'];

export const BIBLE_OF_LANGUAGE = { es: 'rv1909', sv: 'swe1917' };

/** The reader's own choice where it is installed; otherwise the best default for their language. */
export const pickTranslation = (installed, chosen, language) =>
  [chosen, BIBLE_OF_LANGUAGE[language], ...DEFAULTS].find(
    id => installed[id],
  ) ?? DEFAULTS.at(-1);

export const listTranslations = installed =>
  Object.values(installed)
    .filter(({ kind }) => kind === 'bible')
    .sort((a, b) => (a.title < b.title ? -1 : 1));
