import * as z from 'zod';
import { LANGUAGES } from '../../constants/languages.js';
import { PERSONAS, STUDY_LIMITS } from '../../constants/study.js';
import { refExists } from '../bible/references.js';

const passage = z.string().refine(refExists, 'No such passage');

export const questionField = z
  .string()
  .trim()
  .min(1)
  .max(STUDY_LIMITS.questionCharacters);

const message = z.discriminatedUnion('role', [
  z.object({
    role: z.literal('user'),
    text: questionField,
  }),
  z.object({
    role: z.literal('assistant'),
    text: z.string().max(STUDY_LIMITS.answerCharacters),
  }),
]);

export const studyBody = z.object({
  persona: z.enum(PERSONAS).default(PERSONAS[0]),
  passageRef: passage.nullish(),
  language: z.enum(Object.keys(LANGUAGES)).default('en'),
  messages: z
    .array(message)
    .max(STUDY_LIMITS.messages)
    .refine(
      all => all.at(-1)?.role === 'user',
      'The last message must be a question',
    ),
});

// Where there are `excerpts`, `text` writes them out for a client that shows only text.
export const studyReply = z.object({
  text: z.string(),
  references: z.array(passage),
  from: z.enum(['library', 'model']),
  excerpts: z
    .array(z.object({ source: z.string(), text: z.string() }))
    .optional(),
});
