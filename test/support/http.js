import { TEST_LOGIN } from '../../dev/testLogin.js';

/** Plain requests to a world's server, with no app in between. */
export const httpOf = world => {
  const send = async (method, url, { as, body, headers, ...options } = {}) => {
    const reply = await world.backend.server.inject({
      method,
      url,
      payload: body,
      headers: {
        ...headers,
        ...(as && { authorization: `Bearer ${as.accessToken}` }),
      },
      ...options,
    });
    const isJson =
      /json/.test(reply.headers['content-type']) &&
      reply.payload.startsWith('{');
    return {
      ...(isJson && reply.json()),
      status: reply.statusCode,
      headers: reply.headers,
      text: reply.payload,
    };
  };
  const post = (url, body, options) => send('POST', url, { body, ...options });

  return {
    send,
    post,
    register: fields => post('/auth/register', { ...TEST_LOGIN, ...fields }),
  };
};

/** Moves the server's clock on, until `jest.restoreAllMocks`. */
export const passMinutes = minutes =>
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + minutes * 60000);
