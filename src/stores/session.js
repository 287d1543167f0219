import { createStore } from 'zustand/vanilla';
import { LIMITS } from '../constants/limits.js';
import { codeSentReply, emptyReply, signedInReply } from '../rules/api/auth.js';
import { configReply } from '../rules/api/config.js';
import { withSignIn } from '../services/backend/backend.js';
import { BackendError } from '../services/backend/BackendError.js';

const SIGN_OUT_TIMEOUT_MS = 3000;

/** Who is signed in. `account` is their running services and stores, or null. */
export const createSessionStore = ({
  device,
  deviceStorage,
  i18n,
  connect,
  defaultServerUrl,
  openAccount,
}) => {
  const store = createStore(() => ({
    serverUrl: defaultServerUrl,
    account: null,
    // The address of someone whose sign-in the server ended. Their data is kept.
    endedFor: null,
    // Their `{id, epoch}`, by which an account that the server has lost is made again.
    former: undefined,
  }));

  const remember = signIn =>
    device.secrets.set('session', JSON.stringify(signIn));

  // What the sign-in screen starts from, also after the app is closed.
  const showSignIn = async fields => {
    const { serverUrl, endedFor, former } = { ...store.getState(), ...fields };
    // A full disk must not keep anyone from signing out.
    await deviceStorage
      .set('signedOut', { serverUrl, endedFor, former })
      .catch(() => {});
    store.setState({ serverUrl, endedFor, former, account: null });
  };

  const leave = async (account, endedFor) => {
    account.close();
    if (store.getState().account === account) {
      await device.secrets.remove('session');
      const epoch = endedFor && account.syncEngine.epoch();
      await showSignIn({
        endedFor,
        former: epoch ? { id: account.user.id, epoch } : undefined,
      });
    }
  };

  // Erasing comes first, so a kill never leaves data behind a signed-out screen.
  const leaveAndErase = async account => {
    account.close();
    await account.erase().finally(() => leave(account, null));
  };

  const enter = async ({ serverUrl, user, ...tokens }) => {
    const backend = withSignIn(connect(serverUrl), {
      tokens,
      onRefreshed: reply =>
        store.getState().account === account &&
        remember({ ...reply, serverUrl }),
      onEnded: () => account.isLeaving || leave(account, user.email),
    });
    const account = await openAccount({ user, backend });
    store.setState({ serverUrl, account, endedFor: null });
  };

  const post = (route, reply) => async fields => {
    const { serverUrl } = store.getState();
    const answer = await connect(serverUrl).call('post', route, {
      body: {
        ...fields,
        language: i18n.language,
        deviceName: device.deviceName.slice(0, LIMITS.nameCharacters),
      },
      reply,
    });
    if (answer.user) {
      await remember({ ...answer, serverUrl });
      await enter({ ...answer, serverUrl });
    }
    return { codeSent: Boolean(answer.codeSent) };
  };

  const register = post('/auth/register', signedInReply.or(codeSentReply));

  // A sync that is refused meanwhile must not look like a sign-in that was ended.
  const byChoice = tellServer => async fields => {
    const { account } = store.getState();
    account.isLeaving = true;
    try {
      await tellServer(account.backend, fields);
    } catch (error) {
      account.isLeaving = false;
      throw error;
    }
    await leaveAndErase(account);
  };

  const readConfig = serverUrl =>
    connect(serverUrl)
      .call('get', '/config', { reply: configReply })
      .catch(error => {
        throw error.isFinal ? new BackendError('badReply') : error;
      });

  return {
    ...store,

    resume: async () => {
      const saved = await device.secrets.get('session');
      if (saved) {
        await enter(JSON.parse(saved));
      } else {
        store.setState({ ...(await deviceStorage.get('signedOut')) });
      }
    },

    readConfig,

    /** Takes another server, once it has answered like one of ours. */
    changeServer: async serverUrl => {
      await readConfig(serverUrl);
      await showSignIn({ serverUrl, endedFor: null });
    },

    /** Where the server sends mail, this resolves `{codeSent}`: call it again with `code`. */
    createAccount: fields => {
      const { endedFor, former } = store.getState();
      return register({
        ...fields,
        ...(fields.email === endedFor && { former }),
      });
    },
    sendCode: post('/auth/code', codeSentReply),
    signIn: post('/auth/login', signedInReply),
    resetPassword: post('/auth/reset', signedInReply),

    /** Signing out by choice clears the account from this device, online or not. */
    signOut: byChoice(({ call }) =>
      call('post', '/auth/logout', {
        body: {},
        timeout: SIGN_OUT_TIMEOUT_MS,
      }).catch(() => {}),
    ),

    deleteAccount: byChoice(({ call }, body) =>
      call('post', '/account/delete', { body, reply: emptyReply }),
    ),
  };
};
