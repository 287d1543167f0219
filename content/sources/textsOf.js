/** The text of each file of a source, in path order. */
export const textsOf = files => Array.from(files.values(), String);
