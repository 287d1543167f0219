import { useInstalledPacks } from '../../../context/useLibrary.js';
import { usePackList } from '../../library/usePackList.js';

const USUAL = 'henry-concise';

/** The commentaries on a verse's book: those on the device first, then the best to start with. */
export const useCommentaries = verse => {
  const installed = useInstalledPacks();
  const rank = ({ id, books }) =>
    (installed[id] ? 4 : 0) + (books ? 2 : 0) + (id === USUAL);
  const packs = Object.values(usePackList().packs)
    .filter(
      ({ kind, books }) =>
        kind === 'commentary' && (books?.includes(verse.slice(0, 3)) ?? true),
    )
    .sort((a, b) => rank(b) - rank(a));
  // With no list from the server, the offer of the usual one says what to do.
  return packs.length > 0 ? packs : [{ id: USUAL }];
};
