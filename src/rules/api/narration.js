import * as z from 'zod';
import { AUDIO_FILE } from '../../constants/listening.js';
import { withOptionalPass } from './packs.js';

const narrationId = z.string().regex(/^[\w-]+$/);
const audioFile = z.string().regex(AUDIO_FILE);

export const narrationReply = z.object({
  narrations: z.array(
    withOptionalPass.extend({
      id: narrationId,
      translation: z.string(),
      // The size in bytes of each chapter's file.
      files: z.record(audioFile, z.int()),
    }),
  ),
});

export const audioFileParams = z.object({ id: narrationId, file: audioFile });
