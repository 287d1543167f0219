export const BOOK_UNITS = ['pages', 'minutes', 'chapters'];
export const RHYTHMS = ['daily', 'weekly', 'biweekly', 'monthly'];

// In pages, minutes or chapters.
export const LONGEST_BOOK = 20000;
export const SEARCH_RESULTS = 20;
