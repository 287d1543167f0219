/** Gathers `[verseRef, item]` pairs into a part for each chapter: `{verse: items}`. */
export const verseParts = pairs => {
  const chapters = {};
  for (const [ref, item] of pairs) {
    const [book, chapter, verse] = ref.split('.');
    ((chapters[`${book}.${chapter}`] ??= {})[verse] ??= []).push(item);
  }
  return Object.entries(chapters);
};
