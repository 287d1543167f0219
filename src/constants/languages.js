// Each language under its own name, as a picker shows it.
export const LANGUAGES = { en: 'English', es: 'Español', sv: 'Svenska' };

export const LANGUAGE_OPTIONS = Object.entries(LANGUAGES).map(
  ([value, label]) => ({ value, label }),
);
