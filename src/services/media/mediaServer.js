import { BYTES_TYPE } from '../../constants/api.js';
import { MINUTE_MS } from '../../constants/time.js';
import { Refusal } from '../../rules/Refusal.js';
import { mediaKey, mediaListReply } from '../../rules/api/media.js';

const TRANSFER = { timeout: 10 * MINUTE_MS };

export const createMediaServer = ({ call }) => ({
  list: async () =>
    (await call('get', '/media', { reply: mediaListReply })).files,

  upload: (key, bytes) =>
    call('post', '/media', {
      ...TRANSFER,
      params: { key },
      headers: { 'content-type': BYTES_TYPE },
      // Given a view, axios would send the whole buffer behind it.
      body: new Uint8Array(bytes).buffer,
      reply: mediaKey,
    }),

  download: async key => {
    try {
      return new Uint8Array(
        await call('get', `/media/${key}`, {
          ...TRANSFER,
          responseType: 'arraybuffer',
        }),
      );
    } catch (error) {
      throw error.status === 404
        ? new Refusal('account.errors.mediaMissing')
        : error;
    }
  },

  remove: key => call('delete', `/media/${key}`, { reply: mediaKey }),

  keep: key =>
    call('post', `/media/${key}/keep`, { body: {}, reply: mediaKey }),
});
