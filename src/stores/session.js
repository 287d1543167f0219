import { createStore } from 'zustand/vanilla';
import { signedInReply } from '../rules/api/auth.js';
import { withSignIn } from '../services/backend/backend.js';

const SIGN_OUT_TIMEOUT_MS = 3000;

/** Who is signed in. `account` is their running services and stores, or null. */
export const createSessionStore = ({
  device,
  connect,
  defaultServerUrl,
  openAccount,
}) => {
  const store = createStore(() => ({
    serverUrl: defaultServerUrl,
    account: null,
    // The address of someone whose sign-in the server ended. Their data is kept.
    endedFor: null,
  }));

  const remember = signIn =>
    device.secrets.set('session', JSON.stringify(signIn));

  const leave = async (account, endedFor) => {
    account.close();
    if (store.getState().account === account) {
      await device.secrets.remove('session');
      store.setState({ account: null, endedFor });
    }
  };

  const enter = async ({ serverUrl, user, ...tokens }) => {
    const backend = withSignIn(connect(serverUrl), {
      tokens,
      onRefreshed: reply =>
        store.getState().account === account &&
        remember({ ...reply, serverUrl }),
      onEnded: () => leave(account, user.email),
    });
    const account = await openAccount({ user, backend });
    store.setState({ serverUrl, account, endedFor: null });
  };

  const signInThrough = route => async body => {
    const { serverUrl } = store.getState();
    const reply = await connect(serverUrl).call('post', route, {
      body,
      reply: signedInReply,
    });
    await remember({ ...reply, serverUrl });
    await enter({ ...reply, serverUrl });
  };

  return {
    ...store,

    resume: async () => {
      const saved = await device.secrets.get('session');
      if (saved) {
        await enter(JSON.parse(saved));
      }
    },

    createAccount: signInThrough('/auth/register'),
    signIn: signInThrough('/auth/login'),

    /** Signing out by choice clears the account from this device, online or not. */
    signOut: async () => {
      const { account } = store.getState();
      await account.backend
        .call('post', '/auth/logout', {
          body: {},
          timeout: SIGN_OUT_TIMEOUT_MS,
        })
        .catch(() => {});
      await leave(account, null);
      await account.erase();
    },
  };
};
