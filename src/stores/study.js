import { STUDY_TIMEOUT_MS } from '../constants/study.js';
import { studyReply } from '../rules/api/study.js';

const TURNS_SENT = 4;

/** Conversations with the study assistants. Only a conversation's own words are ever sent. */
export const createStudyStore = ({ records, backend, clock }) => {
  /** Keeps a question in the thread `id`, or in a new one with a `persona` and `passageRef`. */
  const ask = (thread, question) =>
    records.save('studyThreads', {
      ...thread,
      question,
      updatedAt: clock.stamp(),
    });

  /** Gets the answer to a thread's question. If that fails, the question goes on waiting. */
  const answer = async (
    { id, persona, passageRef, turns, question },
    language,
  ) => {
    const earlier = turns.slice(-TURNS_SENT).flatMap(turn => [
      { role: 'user', text: turn.question },
      { role: 'assistant', text: turn.answer.text },
    ]);
    const reply = await backend.call('post', '/study', {
      body: {
        persona,
        passageRef,
        language,
        messages: [...earlier, { role: 'user', text: question }],
      },
      reply: studyReply,
      timeout: STUDY_TIMEOUT_MS,
    });
    // Another device may have had it answered meanwhile.
    return records.update('studyThreads', id, thread =>
      thread.question === question
        ? {
            turns: [
              ...thread.turns,
              { question, answer: reply, at: clock.stamp() },
            ],
            question: null,
          }
        : {},
    );
  };

  return { ask, answer, remove: id => records.remove('studyThreads', id) };
};
