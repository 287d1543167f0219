import { findRefs } from '../../src/rules/bible/findRefs.js';
import { articleKey } from '../../src/rules/packs/studyPacks.js';
import { textsOf } from '../sources/textsOf.js';

const articleParts = articles => {
  const byTerm = new Map();
  for (const { term, paragraphs } of articles) {
    byTerm.set(term, [...(byTerm.get(term) ?? []), ...paragraphs]);
  }
  const terms = [...byTerm.keys()].sort(new Intl.Collator('en').compare);
  const parts = { terms };
  terms.forEach((term, index) =>
    (parts[articleKey(index)] ??= []).push({
      term,
      paragraphs: byTerm.get(term),
    }),
  );
  return Object.entries(parts);
};

const readEaston = ([json]) =>
  JSON.parse(json).data.map(({ term, definition_blocks: blocks }) => ({
    term,
    paragraphs: blocks.map(text => ({
      kind: 'text',
      // A bar begins each line of a table.
      text: text
        .replace(/\[\d+\]|_/g, '')
        .replace(/ ?\| ?/g, '\n')
        .trim(),
    })),
  }));

const SMALL_WORDS =
  /(?<= )(Of|The|And|Or|To|In|For|With|From|At|By|On|Under|Upon)\b/g;

const inTitleCase = capitals =>
  capitals
    .replace(/(?<=[\p{L}’'])\p{L}/gu, letter => letter.toLowerCase())
    .replace(SMALL_WORDS, word => word.toLowerCase());

const readTorrey = texts =>
  texts.map(text => {
    const { topic, aspects } = JSON.parse(text);
    return {
      term: inTitleCase(topic),
      paragraphs: aspects.map(({ label, references }) => ({
        kind: 'text',
        text: label,
        refs: findRefs(references.join('; ')),
      })),
    };
  });

export const recipes = [
  {
    id: 'easton',
    kind: 'dictionary',
    title: 'Easton’s Bible Dictionary',
    source: 'dictionary-easton',
    read: readEaston,
  },
  {
    id: 'torrey',
    kind: 'topics',
    title: 'Torrey’s Topical Textbook',
    source: 'topics-torrey',
    read: readTorrey,
  },
].map(({ source, read, ...work }) => ({
  ...work,
  language: 'en',
  sources: [source],
  readParts: async readSource =>
    articleParts(read(textsOf(await readSource(source)))),
}));
