import axios from 'axios';
import { signedInReply } from '../../rules/api/auth.js';
import { BackendError } from './BackendError.js';

const TIMEOUT_MS = 30000;

/** Calls a server's public routes. `reply` is the zod schema of the answer. */
export const connectTo = (serverUrl, adapter) => {
  const http = axios.create({
    baseURL: serverUrl,
    timeout: TIMEOUT_MS,
    validateStatus: null,
    adapter,
  });

  const call = async (
    method,
    url,
    { body, reply, onHeaders, ...options } = {},
  ) => {
    const { status, headers, data } = await http
      .request({ method, url, data: body, ...options })
      .catch(() => {
        // The cause is dropped: it holds the request, with its token and text.
        throw new BackendError('unreachable');
      });
    onHeaders?.(headers);
    if (status >= 300) {
      throw new BackendError(
        data?.code ?? (status >= 500 ? 'unreachable' : 'refused'),
        status,
      );
    }
    const parsed = reply?.safeParse(data) ?? { data };
    if (parsed.error) {
      throw new BackendError('badReply');
    }
    return parsed.data;
  };

  return { serverUrl, call };
};

/**
 * The same server, called as a signed-in user. A 401 brings one refresh, however
 * many calls are in flight; only a refresh that is refused ends the sign-in.
 */
export const withSignIn = (
  server,
  { tokens: firstTokens, onRefreshed, onEnded },
) => {
  let tokens = firstTokens;
  let refreshing = null;

  const refresh = async () => {
    try {
      const reply = await server.call('post', '/auth/refresh', {
        body: { refreshToken: tokens.refreshToken },
        reply: signedInReply,
      });
      // Stored before use: once the successor is used, the old token is dead.
      await onRefreshed(reply);
      tokens = reply;
    } catch (error) {
      if (error.status === 400 || error.status === 401) {
        await onEnded();
      }
      // Whatever went wrong here, it is not the waiting call's fault.
      error.isFinal = false;
      throw error;
    } finally {
      refreshing = null;
    }
  };

  const call = async (method, url, options = {}) => {
    const send = () =>
      server.call(method, url, {
        ...options,
        headers: {
          ...options.headers,
          authorization: `Bearer ${tokens.accessToken}`,
        },
      });
    const used = tokens;
    try {
      return await send();
    } catch (error) {
      if (error.status !== 401) {
        throw error;
      }
      if (tokens === used) {
        await (refreshing ??= refresh());
      }
      return send();
    }
  };

  return { serverUrl: server.serverUrl, call };
};
