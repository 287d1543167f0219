// Every colour, typeface and measure of the look. Tailwind, SVG, gradients and
// navigation all read them from here.

export const PALETTES = {
  light: {
    page: '#FCFBF9',
    pageFoot: '#FAF6F0',
    paper: '#FFFFFF',
    well: '#F3F4F6',
    wash: '#E7F5EC',
    line: '#E5E7EB',
    sprout: '#4CAF66',
    scrim: 'rgba(0, 0, 0, 0.5)',
    // A card's outline, which takes the place of its shadow in the dark.
    rim: 'rgba(0, 0, 0, 0)',
    ink: '#111827',
    inkSoft: '#4B5563',
    inkFaint: '#646B78',
    leaf: '#2F6F3F',
    amber: '#92400E',
    alarm: '#B91C1C',
    edge: '#848B98',
    onFill: '#FFFFFF',
    amberWash: '#FFF4E6',
    alarmWash: '#FEE2E2',
    gold: '#FDEBA8',
    green: '#CDEED6',
    blue: '#CFE4FC',
    rose: '#FBD5DE',
    violet: '#E3DAFB',
  },
  dark: {
    page: '#0F172A',
    pageFoot: '#1A3A2A',
    paper: '#1E293B',
    well: '#273549',
    wash: '#1A3A2A',
    line: '#334155',
    sprout: '#6FCF85',
    scrim: 'rgba(0, 0, 0, 0.7)',
    rim: '#334155',
    ink: '#F1F5F9',
    inkSoft: '#CBD5E1',
    inkFaint: '#94A3B8',
    leaf: '#4CAF66',
    amber: '#F5A623',
    alarm: '#FA8585',
    edge: '#7C8AA0',
    onFill: '#0F172A',
    amberWash: '#2D1F06',
    alarmWash: '#3B1414',
    gold: '#54450F',
    green: '#1B4D33',
    blue: '#1E4270',
    rose: '#612A3D',
    violet: '#45357A',
  },
};

// The same in both themes.
export const FIXED_COLORS = {
  transparent: 'transparent',
  white: '#FFFFFF',
  grove: '#2F6F3F',
  groveDeep: '#1A3A2A',
  groveMist: '#E7F5EC',
  groveTrack: 'rgba(255, 255, 255, 0.2)',
  groveRidge: 'rgba(255, 255, 255, 0.04)',
};

export const TOAST_COLORS = {
  success: { fill: '#1A2E1A', icon: '#4ADE80' },
  error: { fill: '#2E1A1A', icon: '#F87171' },
  info: { fill: '#1A1F2E', icon: '#60A5FA' },
};

export const HIGHLIGHT_COLORS = ['gold', 'green', 'blue', 'rose', 'violet'];

export const SKY = {
  stops: [0, 0.3, 0.54, 0.64, 0.72],
  sunrise: ['#1B2550', '#43397A', '#84466F', '#E58A63', '#FCD58A'],
  sunset: ['#141A3C', '#38275C', '#7A3352', '#CF5F45', '#F5A95B'],
  sun: '#FFF4D6',
  farRidge: '#7C5573',
  midRidge: '#38574C',
  nearRidge: ['#1A3A2A', '#10261C'],
  spokenWord: '#FDE68A',
};

// One family for each weight, named as its file is.
export const FONTS = {
  ui: 'RedditSans-Regular',
  uiMedium: 'RedditSans-Medium',
  uiSemibold: 'RedditSans-SemiBold',
  uiBold: 'RedditSans-Bold',
  book: 'Literata-Regular',
  bookItalic: 'Literata-Italic',
  greek: 'GentiumPlus',
  hebrew: 'EzraSIL',
};

// Size and line height.
export const TYPE_SIZES = {
  display: [32, 38],
  title: [26, 32],
  heading: [20, 26],
  section: [18, 24],
  item: [16, 22],
  body: [16, 24],
  small: [14, 20],
  caption: [12, 16],
  tab: [11, 14],
  reading: [19, 31],
  recall: [22, 38],
  spoken: [26, 38],
};

// How far text follows the size chosen on the phone or in the browser.
export const MOST_TEXT_SCALE = 2;
// A header never scrolls away, so it grows less.
export const HEADER_TEXT_SCALE = 1.35;

export const SHADOWS = {
  resting: '0 2px 8px rgba(0, 0, 0, 0.05)',
  raised: '0 4px 12px rgba(0, 0, 0, 0.07)',
  floating: '0 8px 20px rgba(0, 0, 0, 0.12)',
  glow: '0 6px 8px rgba(47, 111, 63, 0.25)',
};

export const MOTION_MS = { fade: 200, enter: 300, fill: 800 };

export const LAYOUT = {
  tabletFrom: 600,
  wideFrom: 840,
  shortUnder: 480,
  // In points of width for each step of text scale.
  crampedUnder: 280,
  formWidth: 480,
  readingWidth: 680,
  pageWidth: 1080,
  sidePaneWidth: 360,
  tabBarHeight: 68,
  playerHeight: 64,
  railWidth: 80,
};
