import { readSettings } from '../../server/settings.js';

test.each([
  ['PORT', { PORT: 'eighty' }],
  ['PUBLIC_URL', { PUBLIC_URL: 'church.example' }],
  ['PUBLIC_URL', { PUBLIC_URL: 'https://church.example/app' }],
  ['DATABASE_URL', { DATABASE_URL: 'mysql://user:hidden@db/x' }],
  [
    'SMTP_URL',
    { SMTP_URL: 'user:hidden@mail.example', MAIL_FROM: 'a@church.example' },
  ],
  ['MAIL_FROM', { SMTP_URL: 'smtps://user:hidden@mail.example' }],
  ['TRUST_PROXY', { TRUST_PROXY: 'true' }],
  ['SIGN_UP', { SIGN_UP: 'false' }],
  ['MEDIA_QUOTA_MB', { MEDIA_QUOTA_MB: '-1' }],
])('a bad %s is named, and its value is not', (name, environment) => {
  expect(() => readSettings(environment)).toThrow(`Bad setting ${name}`);
  expect(() => readSettings(environment)).not.toThrow('hidden');
});

test('links use PUBLIC_URL without its closing slash', () => {
  expect(
    readSettings({ PUBLIC_URL: 'https://Church.example/' }).PUBLIC_URL,
  ).toBe('https://church.example');
});
