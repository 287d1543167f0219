const LONG = 100;

/**
 * A field lays all its text out again on each key, so a long one is cleared, between
 * two words where it can be. Gives the handler for the field's reports, which tells
 * `onText` all that was typed.
 */
export const keepFieldShort = ({ clear, onText }) => {
  let cleared = '';
  let clearing = '';

  return text => {
    // A phone ignores `clear` if another key got there first.
    if (text.length < clearing.length / 2) {
      cleared += clearing;
    }
    const longest = text.endsWith(' ') ? LONG : 2 * LONG;
    clearing = text.length > longest ? text : '';
    onText(cleared + text);
    if (clearing) {
      clear();
    }
  };
};
