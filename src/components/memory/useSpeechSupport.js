import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useApp } from '../../context/AppContext';
import { getSupport } from '../../device/recognition';
import { localeFor } from '../../rules/memory/listening.js';

/** Whether speak mode can run in a language. `status` is undefined until known. */
export const useSpeechSupport = language => {
  const locale = localeFor(language, useApp().device.getLocale());
  const { data: status, refetch } = useQuery({
    queryKey: ['speech', locale],
    queryFn: () =>
      locale ? getSupport(locale).catch(() => 'unavailable') : 'unavailable',
  });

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
