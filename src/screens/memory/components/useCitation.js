import { useVersePassage } from '../../../components/memory/useVersePassage.js';
import { useVerseSource } from '../../../components/memory/useVerseSource.js';

/** Such as "John 3:16 (WEB)". */
export const useCitation = verse => {
  const passage = useVersePassage(verse);
  const { abbreviation } = useVerseSource(verse);
  return abbreviation ? `${passage} (${abbreviation})` : passage;
};
