import { useVerseNames } from '../scripture/useVerseNames.js';

export const useVersePassage = verse => {
  const nameOf = useVerseNames(verse ? [verse] : []);
  return verse && nameOf(verse);
};
