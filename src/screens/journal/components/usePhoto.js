import { useQuery } from '@tanstack/react-query';
import { Image } from 'react-native';
import { useApp } from '../../../context/AppContext';

/** Opens a sealed photo as `{uri, aspectRatio}`, fetching it if this device lacks it. */
export const usePhoto = key => {
  const { media } = useApp();

  return useQuery({
    queryKey: ['journalPhoto', key],
    queryFn: async () => {
      const uri = await media.uriOf(key);
      return new Promise((resolve, reject) =>
        Image.getSize(
          uri,
          (width, height) => resolve({ uri, aspectRatio: width / height }),
          reject,
        ),
      );
    },
    refetchOnReconnect: true,
    // The address dies with the account, and must not outlive it here.
    gcTime: 0,
  });
};
