import { useVerseSource } from '../../../components/memory/useVerseSource.js';
import { useFormat } from '../../../context/useFormat.js';

/** Such as "John 3:16 (WEB)". */
export const useCitation = verse => {
  const passage = useFormat().ref(verse.ref);
  const { abbreviation } = useVerseSource(verse);
  return abbreviation ? `${passage} (${abbreviation})` : passage;
};
