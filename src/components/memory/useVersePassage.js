import { useFormat } from '../../context/useFormat.js';
import { useInstalledPacks } from '../../context/useLibrary.js';
import { useNumbering } from '../reader/useNumbering.js';

/** Words a reference with the numbers that a translation prints, if it is installed. */
export const useOwnNumbers = translation => {
  const format = useFormat();
  const numbering = useNumbering(useInstalledPacks()[translation]?.id).data;
  return ref => format.ref(numbering?.toOwn(ref) ?? ref);
};

export const useVersePassage = verse => {
  const describe = useOwnNumbers(verse?.translation);
  return verse && describe(verse.ref);
};
