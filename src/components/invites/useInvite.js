import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useApp } from '../../context/AppContext';
import { useToast } from '../../context/ToastContext';

/**
 * The waiting invite of this kind, `{serverUrl, code, secret}`, or null. It is
 * forgotten when someone who is signed in leaves the screen.
 */
export const useInvite = kind => {
  const navigation = useNavigation();
  const toast = useToast();
  const { invites, user } = useApp();
  const invite = useStore(invites, state => state.pending);

  useEffect(
    () =>
      user &&
      navigation.addListener('beforeRemove', () =>
        invites.dismiss().catch(toast.error),
      ),
    [navigation, invites, user, toast],
  );

  return invite?.kind === kind ? invite : null;
};
