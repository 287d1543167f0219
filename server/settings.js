import path from 'node:path';
import * as z from 'zod';

const address = (protocol, example) =>
  z.url({
    protocol,
    hostname: /./,
    error: `expected an address such as ${example}`,
  });

const schema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  DATA_DIR: z
    .string()
    .default('data')
    .transform(folder => path.resolve(folder)),
  PUBLIC_URL: address(/^https?$/, 'https://streamside.example.org')
    .transform(text => new URL(text))
    .refine(
      url => url.href === `${url.origin}/`,
      'expected no path after the host',
    )
    .transform(url => url.origin)
    .optional(),
  TRUST_PROXY: z
    .string()
    .transform(list => list.split(',').map(proxy => proxy.trim()))
    .pipe(
      z.array(
        z.union(
          [
            z.enum(['loopback', 'uniquelocal']),
            z.ipv4(),
            z.ipv6(),
            z.cidrv4(),
            z.cidrv6(),
          ],
          'expected IP addresses or ranges, loopback or uniquelocal',
        ),
      ),
    )
    .default(['loopback']),
  DATABASE_URL: z
    .string()
    .regex(
      /^postgres(ql)?:\/\//,
      'expected an address such as postgres://user:password@host/database',
    )
    .optional(),
  SMTP_URL: address(
    /^smtps?$/,
    'smtps://user:password@mail.example.org',
  ).optional(),
  MAIL_FROM: z
    .string()
    .regex(
      /^([^<>@\s]+@[^<>@\s]+|[^<>\n]*<[^<>@\s]+@[^<>@\s]+>)$/,
      'expected a sender such as Streamside <app@example.org>',
    )
    .optional(),
  SENTRY_DSN: address(
    /^https?$/,
    'https://key@sentry.example.org/1',
  ).optional(),
  BOOK_CATALOG_URL: address(/^https?$/, 'https://books.example.org').optional(),
  STUDY_MODEL_URL: address(/^https?$/, 'http://127.0.0.1:8080/v1')
    .transform(url => url.replace(/\/chat\/completions\/?$/, ''))
    .optional(),
  STUDY_MODEL: z.string().optional(),
  STUDY_MODEL_KEY: z.string().optional(),
  STUDY_PER_HOUR: z.coerce.number().int().positive().default(120),
  SIGN_UP: z
    .string()
    .trim()
    .toLowerCase()
    .pipe(z.enum(['open', 'closed']))
    .default('open'),
  RECORDS_QUOTA_MB: z.coerce.number().positive().default(1024),
  MEDIA_QUOTA_MB: z.coerce.number().positive().default(1024),
  CONTENT_MIRROR: z
    .string()
    .transform(folder => path.resolve(folder))
    .optional(),
  PACKS: z.string().trim().toLowerCase().default('all'),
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
  if (data.SMTP_URL && !data.MAIL_FROM) {
    throw new Error('Bad setting MAIL_FROM: SMTP_URL needs a sender');
  }
  return data;
};
