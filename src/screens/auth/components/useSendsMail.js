import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useApp } from '../../../context/AppContext';

/** Whether the chosen server can mail a code; undefined until it has answered. */
export const useSendsMail = () => {
  const { session } = useApp();
  const serverUrl = useStore(session, state => state.serverUrl);
  return useQuery({
    queryKey: ['config', serverUrl],
    queryFn: () => session.readConfig(serverUrl),
    enabled: Boolean(serverUrl),
  }).data?.sendsMail;
};
