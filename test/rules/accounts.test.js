import { serverChoice } from '../../src/rules/api/config.js';
import { allowListed } from '../../src/rules/crashReport.js';
import { describeSync } from '../../src/rules/records/describeSync.js';

test.each([
  [' Church.example ', 'https://church.example'],
  ['https://church.example/sign-in?x#y', 'https://church.example'],
  ['http://192.168.1.9:3000/', 'http://192.168.1.9:3000'],
  ['ftp://church.example', undefined],
  ['our church', undefined],
  ['pastor@church.example', undefined],
])('the server address %p is read as %p', (serverUrl, expected) => {
  expect(serverChoice.safeParse({ serverUrl }).data?.serverUrl).toBe(expected);
});

test.each([
  [{}, 'synced'],
  [{ waiting: 2 }, 'waiting'],
  [{ error: { code: 'unreachable' } }, 'waiting'],
  [{ waiting: 2, error: { code: 'serverFault' } }, 'failed'],
  [{ refused: 1, refusal: 'tooLarge' }, 'failed'],
])('sync with %j reads as %s', (state, status) => {
  expect(describeSync(state).status).toBe(status);
});

test('a crash report holds where the error arose, and nothing that a user wrote', () => {
  const text = 'Healing for Mom';
  const frames = [
    {
      filename: 'https://church.example/assets/Pray-a1.js',
      function: 'save',
      lineno: 1,
      colno: 9,
      vars: { text },
    },
    { filename: `https://church.example/join-group#${text}`, lineno: 1 },
    { filename: 'hospital', function: text },
  ];
  const report = allowListed({
    message: text,
    request: { url: text },
    breadcrumbs: [{ message: text }],
    extra: { text },
    user: { email: text },
    tags: { os: 'ios', text },
    exception: {
      values: [
        { type: 'TypeError', value: text, stacktrace: { frames } },
        { type: text },
      ],
    },
  });
  expect(JSON.stringify(report)).not.toMatch(/Mom|hospital|church/);
  expect(report.exception.values[0]).toEqual({
    type: 'TypeError',
    stacktrace: {
      frames: [
        {
          filename: 'app:///Pray-a1.js',
          function: 'save',
          lineno: 1,
          colno: 9,
        },
      ],
    },
  });
});
