import { useQuery } from '@tanstack/react-query';
import { useApp } from '../../context/AppContext';
import { useInstalledPacks } from '../../context/useLibrary.js';
import { mergeCatalog } from '../../rules/packs/catalog.js';

const WHILE_BUILDING_MS = 3000;

/** All known `packs` by id, and the query for the server's `catalog` behind them. */
export const usePackList = () => {
  const { library } = useApp();
  const catalog = useQuery({
    queryKey: ['packCatalog'],
    queryFn: () => library.readCatalog(),
    refetchInterval: ({ state }) =>
      state.data?.building.length > 0 && WHILE_BUILDING_MS,
  });
  return { catalog, packs: mergeCatalog(useInstalledPacks(), catalog.data) };
};
