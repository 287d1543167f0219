import { NO_BLOCKING } from '../../../../src/rules/focus/timetable.js';

export const sources = {
  kotlin: ['android/app/src/main/java/app/streamside/focus/Timetable.kt'],
  swift: ['ios/Shared/FocusTimetable.swift', 'ios/Shared/LocalCalendar.swift'],
};

const DAILY = [0, 1, 2, 3, 4, 5, 6];

const between = (start, end, days = DAILY) => ({
  schedule: { days, start, end },
});

const breakOf = (minutes, from) => ({
  breakFrom: Date.parse(from),
  breakUntil: Date.parse(from) + minutes * 60000,
});

// Each moment is asked of a timetable that is read afresh, as after a restart.
const story = (name, fields, phases, zone = 'America/New_York') =>
  Object.entries(phases).map(([moment, expected]) => ({
    name: `${name}, at ${moment}`,
    input: {
      timetable: { ...NO_BLOCKING, enabled: true, ...fields },
      zone,
      now: Date.parse(moment),
    },
    expected,
  }));

// 7 January 2027 is a Thursday.
export const cases = [
  story(
    'no schedule',
    {},
    {
      '2027-01-07T00:00-05:00': 'blocked',
      '2027-01-07T23:59:59-05:00': 'blocked',
    },
  ),
  story('turned off', { enabled: false }, { '2027-01-07T12:00-05:00': 'open' }),
  story('a newer format', { version: 2 }, { '2027-01-07T12:00-05:00': 'open' }),
  story(
    'habits done',
    { doneOn: '2027-01-07' },
    {
      '2027-01-07T23:59:59-05:00': 'open',
      '2027-01-08T00:00-05:00': 'blocked',
    },
  ),
  story('a daily window, left closed overnight', between('06:00', '23:00'), {
    '2027-01-07T22:59:59-05:00': 'blocked',
    '2027-01-07T23:00-05:00': 'open',
    '2027-01-08T05:59:59-05:00': 'open',
    '2027-01-08T06:00-05:00': 'blocked',
  }),
  story(
    'a daily window after a finished day',
    { ...between('06:00', '23:00'), doneOn: '2027-01-07' },
    {
      '2027-01-07T12:00-05:00': 'open',
      '2027-01-08T00:00-05:00': 'open',
      '2027-01-08T06:00-05:00': 'blocked',
    },
  ),
  story('weekdays only', between('09:00', '17:00', [1, 2, 3, 4, 5]), {
    '2027-01-08T09:00-05:00': 'blocked',
    '2027-01-09T09:00-05:00': 'open',
    '2027-01-10T09:00-05:00': 'open',
    '2027-01-11T09:00-05:00': 'blocked',
  }),
  story('Saturday night into Sunday', between('22:00', '06:00', [6]), {
    '2027-01-09T02:00-05:00': 'open',
    '2027-01-09T21:59-05:00': 'open',
    '2027-01-09T22:00-05:00': 'blocked',
    '2027-01-10T05:59-05:00': 'blocked',
    '2027-01-10T06:00-05:00': 'open',
    '2027-01-10T22:00-05:00': 'open',
  }),
  story('a window that ends at midnight', between('20:00', '00:00', [4]), {
    '2027-01-07T23:59-05:00': 'blocked',
    '2027-01-08T00:00-05:00': 'open',
  }),
  story(
    'overnight, the habits are the new date’s',
    { ...between('22:00', '06:00'), doneOn: '2027-01-07' },
    {
      '2027-01-07T23:30-05:00': 'open',
      '2027-01-08T00:30-05:00': 'blocked',
    },
  ),
  story('clocks go forward over the start', between('02:30', '04:00'), {
    '2027-03-14T01:59-05:00': 'open',
    '2027-03-14T03:00-04:00': 'blocked',
    '2027-03-14T04:00-04:00': 'open',
  }),
  story('clocks go back inside the window', between('22:00', '02:00', [6]), {
    '2027-11-07T01:30-04:00': 'blocked',
    '2027-11-07T01:30-05:00': 'blocked',
    '2027-11-07T02:00-05:00': 'open',
  }),
  story('a break as clocks go back', breakOf(10, '2027-11-07T01:55-04:00'), {
    '2027-11-07T01:04-05:00': 'break',
    '2027-11-07T01:05-05:00': 'blocked',
    '2027-11-07T01:58-05:00': 'blocked',
  }),
  story('a restart during a break', breakOf(5, '2027-01-07T10:00-05:00'), {
    '2027-01-07T10:00-05:00': 'break',
    '2027-01-07T10:04:58-05:00': 'break',
    '2027-01-07T10:05-05:00': 'blocked',
    '2027-01-08T10:02-05:00': 'blocked',
  }),
  story('a break across midnight', breakOf(15, '2027-01-07T23:55-05:00'), {
    '2027-01-08T00:09:59-05:00': 'break',
    '2027-01-08T00:10-05:00': 'blocked',
  }),
  story('a clock set back in a break', breakOf(5, '2027-01-07T10:00-05:00'), {
    '2027-01-07T09:59:59-05:00': 'blocked',
    '2027-01-06T10:02-05:00': 'blocked',
  }),
  story(
    'a zone far ahead of UTC',
    { doneOn: '2027-12-31' },
    {
      '2027-12-31T23:59+13:45': 'open',
      '2028-01-01T00:00+13:45': 'blocked',
    },
    'Pacific/Chatham',
  ),
  story(
    'a day with no midnight',
    { doneOn: '2027-03-13' },
    {
      '2027-03-13T23:59-05:00': 'open',
      '2027-03-14T01:00-04:00': 'blocked',
    },
    'America/Havana',
  ),
].flat();
