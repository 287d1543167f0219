import { skyAt, sunTimesOn } from '../../src/rules/sunTimes.js';

test.each([
  ['Europe/Stockholm', '2027-06-21', /^03:[23]/, /^22:[01]/],
  ['Europe/Stockholm', '2027-12-21', /^08:4/, /^14:[45]/],
  ['America/New_York', '2027-03-13', /^06:[01]/, /^1(7:5|8:0)/],
  ['America/New_York', '2027-03-14', /^07:[01]/, /^1(8:5|9:0)/],
  ['Pacific/Auckland', '2027-01-07', /^06:[01]/, /^20:4/],
  ['America/Argentina/Buenos_Aires', '2027-01-07', /^05:[45]/, /^20:[01]/],
])('the sun in %s on %s', (zone, day, sunrise, sunset) => {
  expect(sunTimesOn(day, zone)).toEqual({
    sunrise: expect.stringMatching(sunrise),
    sunset: expect.stringMatching(sunset),
  });
});

test('an older name of a zone finds the same city', () => {
  expect(sunTimesOn('2027-06-21', 'Asia/Calcutta').sunrise).toMatch(/^04:5/);
});

test.each(['UTC', 'Etc/GMT+5', 'Arctic/Longyearbyen', undefined])(
  'midwinter in %s is 06:00 to 18:00',
  zone => {
    expect(sunTimesOn('2027-12-21', zone)).toEqual({
      sunrise: '06:00',
      sunset: '18:00',
    });
  },
);

test.each([
  ['04:00', 'sunrise'],
  ['13:30', 'sunrise'],
  ['15:00', 'sunset'],
  ['01:00', 'sunset'],
])('at %s on midsummer day Madrid shows the %s', (time, sky) => {
  expect(skyAt('2027-06-21', time, 'Europe/Madrid')).toBe(sky);
});
