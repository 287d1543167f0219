const TAB = '    ';

// Word's bullets arrive as private-use characters, and its second level as "o".
const MARKERS = Object.entries({
  number: /^(\(?\d{1,4}[.)](\s+|$|(?=\p{L}))|\d{1,4}( [-–]\s|\t))/u,
  inner: /^([◦○▪▫‣⁃\uf0a7]|o\t|\(?[a-z][.)]\s)/,
  bullet:
    /^([•●·■►▶➤➢→\uf0b7]|🙏|[-–—*+>](\s|$)|[-–](?=\p{L})|\*(?=\p{L}[^*]*$))/u,
});
const BOX = /^(\[ ?\]|[☐□◻⬜])\ufe0f?/;
const TICKED_BOX = /^(\[x\]|[☑☒✅✓✔])\ufe0f?/i;
const HASHES = /^#{1,6}\s/;
const DECORATED =
  /^(?:[*_]{1,3}|[=~-]{2,9}|\[)([^*_=~[\]]{2,200}?)(?:[*_]{1,3}|[=~-]{2,9}|\]):?$/;
const RULE = /^[-=_*~—–\s]+$/;

/** Takes the marks off a line of a list, and says what they were. */
export const readLine = source => {
  const line = source.trim();
  const [kind, pattern = ''] =
    MARKERS.find(([, each]) => each.test(line)) ?? [];
  const boxed = line.replace(pattern, '').trim();
  const inner = boxed.replace(BOX, '').replace(TICKED_BOX, '').trim();
  const marker = kind ?? (inner === boxed ? null : 'bullet');
  const bare = inner.replace(HASHES, '').replace(DECORATED, '$1');
  const text = RULE.test(line) ? '' : bare.replace(/\*\*/g, '').trim();

  return {
    text: text.replace(/:$/, ''),
    marker,
    indent: /^\s*/.exec(source)[0].replace(/\t/g, TAB).length,
    isTicked: TICKED_BOX.test(boxed),
    isRule: line.length > 2 && RULE.test(line),
    isMarkedHeading: !marker && (bare !== inner || text.endsWith(':')),
  };
};
