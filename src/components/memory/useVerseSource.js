import { useTranslation } from 'react-i18next';
import { useInstalledPacks } from '../../context/useLibrary.js';

/** The `{title, abbreviation, language}` of a verse's translation, which an import may name without its being installed. */
export const useVerseSource = ({ translation }) => {
  const { i18n } = useTranslation();
  const name = translation?.toUpperCase();
  return (
    useInstalledPacks()[translation] ?? {
      title: name,
      abbreviation: name,
      language: i18n.language,
    }
  );
};
