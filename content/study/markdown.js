const ENTITIES = {
  mdash: '—',
  mash: '—',
  nbsp: ' ',
  amp: '&',
  lt: '<',
  gt: '>',
};

export const plainText = markdown =>
  markdown
    .replace(/&(\w+);/g, (all, name) => ENTITIES[name] ?? all)
    .replace(/[*\\]/g, '')
    .replace(/-{2,}/g, '—')
    .replace(/ +(?=[ ,;]|$)/gm, '')
    .trim();

/**
 * Splits one of the commentaries' Markdown pages into `{kind, text}`. Their
 * emphasis marks are often unbalanced, so all are dropped and none is parsed.
 */
export const readPage = markdown => {
  const blocks = [];
  let open = null;
  for (const line of markdown.replace(/^---[^]*?\n---/, '').split('\n')) {
    const [, mark, rest] = /^\s*(#+|>|\{\{|)(.*)/.exec(line);
    const kind = { '#': 'heading', '>': 'quote' }[mark[0]] ?? 'text';
    const text = plainText(rest);
    if (!text || mark === '#' || mark === '{{') {
      open = null;
    } else if (open?.kind === kind && kind !== 'heading') {
      open.text += `\n${text}`;
    } else {
      open = { kind, text };
      blocks.push(open);
    }
  }
  return blocks;
};

/** The lowest and highest verse that a label such as "Verses 3, 5-7" names. */
export const versesNamed = label => {
  const numbers = label.match(/\d+/g).map(Number);
  return { first: Math.min(...numbers), last: Math.max(...numbers) };
};
