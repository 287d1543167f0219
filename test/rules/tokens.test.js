import { HIGHLIGHT_COLORS, PALETTES } from '../../src/constants/tokens.js';

const luminance = hex => {
  const [red, green, blue] = hex.match(/\w\w/g).map(pair => {
    const share = parseInt(pair, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const contrast = (a, b) => {
  const [darker, lighter] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (lighter + 0.05) / (darker + 0.05);
};

const SURFACES = ['page', 'pageFoot', 'paper', 'well', 'wash'];
const PAIRS = [
  [['ink', 'inkSoft', 'inkFaint', 'leaf', 'amber', 'alarm'], SURFACES, 4.5],
  [['edge'], SURFACES, 3],
  [['onFill'], ['leaf', 'amber', 'alarm'], 4.5],
  [['ink', 'inkSoft'], [...HIGHLIGHT_COLORS, 'amberWash'], 4.5],
  [['amber'], ['amberWash'], 4.5],
  [['alarm', 'ink'], ['alarmWash'], 4.5],
];

test.each(Object.entries(PALETTES))(
  'every allowed pair has enough contrast in the %s theme',
  (_, palette) => {
    const weak = PAIRS.flatMap(([fronts, backs, least]) =>
      fronts.flatMap(front =>
        backs
          .filter(back => contrast(palette[front], palette[back]) < least)
          .map(back => `${front} on ${back}`),
      ),
    );
    expect(weak).toEqual([]);
  },
);
