import {
  accountReply,
  codeSentReply,
  devicesReply,
  emptyReply,
} from '../rules/api/auth.js';

/** The signed-in user's address, password and devices. */
export const createProfileStore = ({ backend: { call }, i18n }) => ({
  read: () => call('get', '/account', { reply: accountReply }),

  sendCode: () =>
    call('post', '/account/code', {
      body: { language: i18n.language },
      reply: codeSentReply,
    }),

  confirmAddress: body =>
    call('post', '/account/confirm', { body, reply: emptyReply }),

  changePassword: body =>
    call('put', '/account/password', { body, reply: emptyReply }),

  listDevices: async () =>
    (await call('get', '/account/devices', { reply: devicesReply })).devices,

  signOutDevice: id =>
    call('delete', `/account/devices/${id}`, { reply: emptyReply }),
});
