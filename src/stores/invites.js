import { createStore } from 'zustand/vanilla';
import { parseInviteLink } from '../rules/inviteLinks.js';

/**
 * The invite that was opened and not yet answered. It is kept on the device, so
 * it outlasts sign-up, setup and a restart.
 */
export const openInvitesStore = async ({ deviceStorage }) => {
  const saved = await deviceStorage.get('invite');
  const store = createStore(() => ({ pending: saved }));

  const keep = pending => {
    store.setState({ pending });
    return deviceStorage.set('invite', pending);
  };

  const receive = async url => {
    const invite = parseInviteLink(url);
    if (invite) {
      const { pending } = store.getState();
      // A reloaded page has the same address, less its secret.
      const isReload =
        !invite.secret &&
        invite.code === pending?.code &&
        invite.serverUrl === pending.serverUrl;
      await keep(isReload ? { ...pending } : invite);
    }
  };

  return { ...store, receive, dismiss: () => keep(null) };
};
