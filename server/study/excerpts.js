import { lexiconFor } from '../../src/rules/packs/studyPacks.js';
import { shorten } from '../../src/rules/shorten.js';
import { keywordsOf, termOf, termsOf } from './terms.js';
import { nameOf } from './wording.js';

// An excerpt is {kind, source, text}.

const LEAST_RELEVANCE = 0.4;
const COMMENT_CHARACTERS = 12000;
const TOPIC_LINES = 4;
const MOST_WORDS = 3;

/** The most relevant entry of each kind. A topic is quoted by several of its lines. */
export const quoteEntries = (entries, language) => {
  const least = Math.max(LEAST_RELEVANCE, 0.6 * entries[0]?.relevance);
  const quotable = entries.filter(
    ({ source, relevance }) => source && relevance >= least,
  );
  const linesOf = topic =>
    quotable
      .filter(({ source }) => source === topic)
      .slice(0, TOPIC_LINES)
      .map(({ text, refs }) => `${text} (${nameOf(refs[0], language)}).`)
      .join(' ');

  return quotable
    .filter(entry => entry === quotable.find(({ kind }) => kind === entry.kind))
    .map(({ kind, source, text, refs }) => ({
      kind,
      source:
        kind === 'reading' ? `${source}, ${nameOf(refs[0], language)}` : source,
      text: shorten(kind === 'topic' ? linesOf(source) : text),
    }));
};

// A comment may cover many verses. The part on one of them repeats its words.
const partAbout = (comment, verseText) => {
  const wanted = new Set(termsOf(verseText));
  const sentences = comment
    .slice(0, COMMENT_CHARACTERS)
    .split(/(?<=\p{Ll}{3}[.!?]) (?=\p{Lu})/u);
  const shared = sentences.map(
    sentence =>
      new Set(termsOf(sentence).filter(term => wanted.has(term))).size,
  );
  const start = shared.findIndex(count => count >= Math.max(...shared) * 0.75);
  return shorten(sentences.slice(start).join(' '));
};

/** The comment on a verse by the first of the commentaries that has one. */
export const quoteCommentary = async (
  library,
  ids,
  { verse, text: verseText },
  language,
) => {
  for (const id of ids.filter(each => library.installed[each])) {
    // The last section is the narrowest, after any introduction to the chapter.
    const section = (await library.readCommentary(id, verse)).at(-1);
    const text = section?.paragraphs
      .filter(({ kind }) => kind === 'text')
      .map(each => each.text)
      .join(' ');
    if (text) {
      const source = `${library.installed[id].title}, ${nameOf(section.ref, language)}`;
      return [{ kind: 'commentary', source, text: partAbout(text, verseText) }];
    }
  }
  return [];
};

/** The Greek or Hebrew words of a verse that were asked about, or else its longest. */
export const quoteLexicon = async (library, verse, keywords) => {
  const pack = library.installed[lexiconFor(verse)];
  if (!pack) {
    return [];
  }
  const asked = new Set(keywords.map(termOf));
  const numbers = new Set(
    (await library.readWords(verse)).flatMap(word => word.strongs ?? []),
  );
  const words = (await Promise.all([...numbers].map(library.readLexicon)))
    .filter(word => word?.definition && keywordsOf(word.gloss ?? '').length > 0)
    .sort((a, b) => b.lemma.length - a.lemma.length);
  const named = words.filter(({ gloss, translit, usage }) =>
    termsOf(`${gloss} ${translit} ${usage}`).some(term => asked.has(term)),
  );
  return (named.length > 0 ? named : words)
    .slice(0, MOST_WORDS)
    .map(({ strongs, lemma, translit, definition }) => ({
      kind: 'lexicon',
      source: `${pack.title}, ${strongs}`,
      text: shorten(`${translit} (${lemma}): ${definition}`),
    }));
};
