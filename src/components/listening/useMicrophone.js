import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useApp } from '../../context/AppContext';
import { isMicrophoneDenied } from '../../device/recorder';

/** Whether the microphone is denied. It is asked again when the user comes back from Settings. */
export const useMicrophone = () => {
  const { device } = useApp();
  const { data, refetch } = useQuery({
    queryKey: ['microphone'],
    queryFn: isMicrophoneDenied,
  });
  useEffect(() => device.onWake(() => refetch()), [device, refetch]);
  return { isDenied: Boolean(data), checkAgain: refetch };
};
