import axios from 'axios';
import * as z from 'zod';

const MOST_TOKENS = 600;
const MOST_REPLY_BYTES = 256 * 1024;
const REASONING = /<think>[^]*?(?:<\/think>|$)/g;

const completion = z.object({
  choices: z
    .array(z.object({ message: z.object({ content: z.string() }) }))
    .min(1),
});

/** Asks the chat-completions server in the settings. A failure's message never holds the conversation. */
export const askModel = async (
  { STUDY_MODEL_URL, STUDY_MODEL, STUDY_MODEL_KEY },
  messages,
  signal,
) => {
  const { data } = await axios
    .post(
      'chat/completions',
      {
        model: STUDY_MODEL,
        messages,
        max_tokens: MOST_TOKENS,
        temperature: 0.2,
        stream: false,
      },
      {
        baseURL: STUDY_MODEL_URL,
        headers: STUDY_MODEL_KEY && {
          authorization: `Bearer ${STUDY_MODEL_KEY}`,
        },
        maxContentLength: MOST_REPLY_BYTES,
        // Questions go to the named host and to no other.
        maxRedirects: 0,
        proxy: false,
        signal,
      },
    )
    .catch(error => {
      throw new Error(signal.aborted ? 'It took too long' : error.message);
    });
  const reply = completion.safeParse(data);
  if (reply.error) {
    throw new Error('Its reply was not a chat completion');
  }
  return reply.data.choices[0].message.content.replace(REASONING, '');
};
