import * as z from 'zod';
import { PERSONAS } from '../../constants/study.js';
import { studyReply } from '../api/study.js';
import { momentField, refField } from '../fields.js';

// `question` is the one that waits for its answer.
export const studyThreads = {
  kind: 'plain',
  schema: z.looseObject({
    persona: z.enum(PERSONAS),
    passageRef: refField.nullable(),
    turns: z.array(
      z.looseObject({
        question: z.string(),
        answer: studyReply,
        at: momentField,
      }),
    ),
    question: z.string().nullable(),
    updatedAt: momentField,
  }),
  defaults: {
    persona: PERSONAS[0],
    passageRef: null,
    turns: [],
    question: null,
  },
};
