import { NO_BLOCKING } from '../../../../src/rules/focus/timetable.js';

// iOS refuses to monitor under 15 minutes, yet a one-minute break must end on time.
export const sources = {
  swift: ['ios/Shared/FocusTimetable.swift', 'ios/Shared/LocalCalendar.swift'],
};

const breakFrom = Date.parse('2027-01-07T10:00Z');

const inputFor = (minutes, secondsIn) => ({
  timetable: {
    ...NO_BLOCKING,
    enabled: true,
    breakFrom,
    breakUntil: breakFrom + minutes * 60000,
  },
  now: breakFrom + secondsIn * 1000,
});

const twoAlarms = wakesIn => Array(2).fill({ minutes: 16, wakesIn });

export const cases = [
  { name: '1 minute', input: inputFor(1, 0), expected: twoAlarms(63) },
  { name: '15 minutes', input: inputFor(15, 0), expected: twoAlarms(903) },
  { name: '2 seconds left', input: inputFor(5, 298), expected: twoAlarms(5) },
  { name: 'already over', input: inputFor(5, 300), expected: [] },
];
