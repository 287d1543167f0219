import { MODEL_TIMEOUT_MS } from '../../src/constants/study.js';
import { studyBody, studyReply } from '../../src/rules/api/study.js';
import { gather } from './gather.js';
import { createLibrary } from './library.js';
import { fixedAnswer, libraryAnswer } from './libraryAnswer.js';
import { askModel } from './model.js';
import { modelAnswer } from './modelAnswer.js';
import { promptFor } from './prompt.js';
import { subjectOf } from './subject.js';

export const studyRoutes = async server => {
  const { settings, shelves } = server;
  const openLibrary = createLibrary(shelves);

  server.post(
    '/study',
    {
      config: {
        rateLimit: { max: settings.STUDY_PER_HOUR, timeWindow: '1 hour' },
      },
      schema: { body: studyBody, response: { 200: studyReply } },
    },
    async ({ body, log }) => {
      const subject = subjectOf(body);
      const fixed = fixedAnswer(subject, body.language);
      if (fixed) {
        return fixed;
      }
      const deadline = AbortSignal.timeout(MODEL_TIMEOUT_MS);
      const gathered = await gather(await openLibrary(), subject, body);
      if (settings.STUDY_MODEL_URL) {
        try {
          const written = await askModel(
            settings,
            promptFor(body, gathered),
            deadline,
          );
          return await modelAnswer(written, gathered, body.language);
        } catch (error) {
          log.warn(
            `The study model failed, so the library answered. ${error.message}`,
          );
        }
      }
      return libraryAnswer(gathered, body.language);
    },
  );
};
