import path from 'node:path';
import * as z from 'zod';

const schema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  DATA_DIR: z
    .string()
    .default('data')
    .transform(folder => path.resolve(folder)),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info', 'debug'])
    .default('warn'),
});

/** Reads the settings from the environment. A bad one stops start-up, by name. */
export const readSettings = environment => {
  const given = Object.entries(environment).filter(([, value]) => value !== '');
  const { data, error } = schema.safeParse(Object.fromEntries(given));
  if (error) {
    throw new Error(
      error.issues
        .map(issue => `Bad setting ${issue.path[0]}: ${issue.message}`)
        .join('\n'),
    );
  }
  return data;
};
