const OPEN_FONT = 'SIL Open Font License 1.1';

export const APP_CREDITS = [
  { title: 'Reddit Sans', licence: OPEN_FONT, attribution: '© Reddit, Inc.' },
  {
    title: 'Literata',
    licence: OPEN_FONT,
    attribution: '© The Literata Project Authors',
  },
  {
    title: 'Gentium Plus',
    licence: OPEN_FONT,
    attribution: '© SIL International',
  },
  {
    title: 'Ezra SIL',
    licence: `${OPEN_FONT}; Hebrew layout MIT`,
    attribution: '© SIL International; layout © Ralph Hancock and John Hudson',
  },
  {
    title: 'Font Awesome Free',
    licence: 'CC BY 4.0',
    attribution: 'Icons © Fonticons, Inc., fontawesome.com',
  },
  {
    title: 'Streamside',
    licence: 'MIT',
    attribution: '© The Streamside contributors',
  },
];
