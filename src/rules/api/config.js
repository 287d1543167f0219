import * as z from 'zod';

export const configReply = z.object({
  sendsMail: z.boolean(),
  sentryDsn: z.string().nullable(),
});

const ADDRESS =
  /^(https?:\/\/)?((?:[a-z\d][a-z\d.-]*|\[[a-f\d:]+\])(?::\d{1,5})?)(?:[/?#]\S*)?$/;

// People type a bare name, or paste any link to the server.
export const serverChoice = z.object({
  serverUrl: z
    .string()
    .trim()
    .toLowerCase()
    .regex(ADDRESS, 'auth.errors.server')
    .transform(text =>
      text.replace(ADDRESS, (all, scheme = 'https://', host) => scheme + host),
    ),
});
