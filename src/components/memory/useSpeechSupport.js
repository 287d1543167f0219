import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useApp } from '../../context/AppContext';
import { getSupport } from '../../device/recognition';
import { findSupport } from '../../rules/memory/listening.js';

/** Whether speak mode can run in a language. `status` is undefined until known. */
export const useSpeechSupport = language => {
  const { device } = useApp();
  const { data, refetch } = useQuery({
    queryKey: ['speech', language],
    queryFn: () => findSupport(getSupport, language, device.getLocale()),
  });
  const { locale, status } = data ?? {};

  // Permission is given in the system's settings, away from the app.
  useEffect(() => {
    const listener = AppState.addEventListener('change', () => refetch());
    return () => listener.remove();
  }, [refetch]);

  return {
    language,
    locale,
    status,
    isOff: status === 'denied' || status === 'unavailable',
    recheck: refetch,
  };
};
