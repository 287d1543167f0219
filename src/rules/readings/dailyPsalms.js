// A month of psalms for each end of the day, for a library without Spurgeon.
const PSALMS = {
  morning: [
    1, 3, 5, 19, 24, 27, 29, 30, 33, 36, 46, 47, 57, 63, 65, 67, 84, 90, 92, 95,
    96, 98, 100, 103, 111, 113, 143, 145, 146, 148, 150,
  ],
  evening: [
    4, 8, 16, 17, 20, 23, 25, 32, 34, 42, 51, 56, 61, 62, 77, 86, 91, 116, 121,
    123, 124, 125, 126, 127, 130, 131, 134, 138, 139, 141, 142,
  ],
};

export const psalmFor = (date, part) =>
  `PSA.${PSALMS[part][Number(date.slice(-2)) - 1]}`;
