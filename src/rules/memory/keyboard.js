// Spanish keyboards put ñ where Swedish ones put ö.
const LAYOUTS = [
  ['1234567890', 'qwertyuiopå', 'asdfghjklöä', 'zxcvbnm'],
  ['1234567890', 'qwertyuiop', 'asdfghjklñ', 'zxcvbnm'],
];

// Each row starts a little to the right of the one above, so a key touches the
// next key in its row and two keys in the row below.
const TOUCHING = new Set(
  LAYOUTS.flatMap(rows =>
    rows.flatMap((keys, row) =>
      [...keys].flatMap((key, column) =>
        [keys[column + 1], rows[row + 1]?.[column - 1], rows[row + 1]?.[column]]
          .filter(Boolean)
          .flatMap(other => [key + other, other + key]),
      ),
    ),
  ),
);

export const keysTouch = (a, b) => TOUCHING.has(a + b);
