const DEFAULTS = ['bsb', 'web'];

/** The reader's own choice where it is installed; otherwise the best default. */
export const pickTranslation = (installed, chosen) =>
  [chosen, ...DEFAULTS].find(id => installed[id]) ?? DEFAULTS.at(-1);

export const listTranslations = installed =>
  Object.values(installed).filter(({ kind }) => kind === 'bible');
