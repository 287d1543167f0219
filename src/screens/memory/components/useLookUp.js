import { useQuery } from '@tanstack/react-query';
import { useApp } from '../../../context/AppContext';

/** A query of the verses that `items` would add. See lookUpVerses. */
export const useLookUp = (items, options) => {
  const { memory } = useApp();
  return useQuery({
    queryKey: ['versesToAdd', items, options],
    queryFn: () => memory.lookUp(items, options),
    enabled: Boolean(items && options.translation),
    gcTime: 0,
  });
};
