import { useInstalledPacks, usePackQuery } from '../../context/useLibrary.js';
import { Refusal } from '../../rules/Refusal.js';
import { CREEDS_PACK, readCreed } from '../../rules/creeds/readCreeds.js';

/** A query of the creeds pack, which waits until the pack is installed. */
export const useCreedsQuery = (key, read, options) =>
  usePackQuery(useInstalledPacks()[CREEDS_PACK]?.id, key, read, options);

export const useCreed = id =>
  useCreedsQuery(['creed', id], async library => {
    const creed = await readCreed(library, id);
    if (!creed) {
      throw new Refusal('creeds.errors.missing');
    }
    return creed;
  });
