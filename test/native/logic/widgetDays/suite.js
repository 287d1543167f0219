export const sources = {
  swift: ['ios/Shared/WidgetDays.swift', 'ios/Shared/LocalCalendar.swift'],
};

const document = {
  version: 1,
  link: 'streamside://',
  days: {
    '2027-03-12': { reference: 'Friday', text: '' },
    '2027-03-13': { reference: 'Saturday', text: '' },
    '2027-03-14': { reference: 'Sunday', text: '' },
  },
};

const at = (now, zone) => ({ document, now, zone });

export const cases = [
  ...['America/New_York', 'America/Havana'].map(zone => ({
    name: `each local midnight as clocks go forward in ${zone}`,
    input: at('2027-03-13T17:00:00Z', zone),
    expected: [
      ['2027-03-13T17:00:00Z', 'Saturday'],
      ['2027-03-14T05:00:00Z', 'Sunday'],
      ['2027-03-15T04:00:00Z', null],
    ],
  })),
  {
    name: 'the days have run out',
    input: at('2027-06-01T12:00:00Z', 'Europe/Stockholm'),
    expected: [['2027-06-01T12:00:00Z', null]],
  },
];
