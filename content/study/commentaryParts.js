import {
  countVerses,
  formatRef,
  parseRef,
} from '../../src/rules/bible/references.js';

// A long chapter is stored in pieces, so that one verse never costs a megabyte.
const PART_LENGTH = 40000;

const refOf = (chapter, { first, last }) => {
  const { start } = parseRef(chapter);
  const at = verse => ({
    ...start,
    verse: Math.min(verse, countVerses(start)),
  });
  return first ? formatRef(at(first), at(last)) : chapter;
};

const intoGroups = sections => {
  const groups = [];
  let length = Infinity;
  for (const section of sections) {
    if (length > PART_LENGTH) {
      groups.push([]);
      length = 0;
    }
    groups.at(-1).push(section);
    section.paragraphs.forEach(({ text }) => (length += text.length));
  }
  return groups;
};

/**
 * The parts of a commentary, from `[chapterRef, sections]` pairs. A section is
 * `{first, last, title, paragraphs}`; one with no verses introduces its chapter.
 */
export const commentaryParts = chapters =>
  chapters.flatMap(([chapter, sections]) => {
    const store = group =>
      group.map(({ title, paragraphs, ...verses }) => ({
        ref: refOf(chapter, verses),
        title,
        paragraphs,
      }));
    const [opening = [], ...rest] = intoGroups(
      sections.filter(({ paragraphs }) => paragraphs.length > 0),
    );
    const more = rest.map((group, index) => ({
      key: `${chapter}/${index + 1}`,
      ref: refOf(chapter, {
        first: Math.min(...group.map(({ first }) => first || 1)),
        last: Math.max(...group.map(({ last }) => last || 1)),
      }),
    }));
    return [
      [chapter, { sections: store(opening), more }],
      ...rest.map((group, index) => [more[index].key, store(group)]),
    ];
  });
