// On Android the app reads the address bar itself. On iOS the system does.
export const sources = {
  kotlin: ['android/app/src/main/java/app/streamside/focus/Timetable.kt'],
};

const domains = ['example.com', 'räksmörgås.example'];

export const cases = Object.entries({
  'example.com': true,
  'm.example.com/watch?v=1': true,
  'HTTPS://WWW.Example.com:8443/#top': true,
  '\u200eexample.com': true,
  'example.com. Search or enter address': true,
  'räksmörgås.example/meny': true,
  'xn--rksmrgs-5wao1o.example': true,
  'notexample.com': false,
  'example.com.example.org': false,
  'example.org/?next=https://example.com': false,
  'example.com@example.org': false,
  'Search or type web address': false,
  '': false,
}).map(([address, expected]) => ({
  name: `"${address}"`,
  input: { domains, address },
  expected,
}));
