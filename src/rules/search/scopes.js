import { BOOKS, NEW_TESTAMENT, OLD_TESTAMENT } from '../../constants/canon.js';
import { sumBy } from '../lists.js';

// A scope is one of these, or the code of a book.
export const WIDE_SCOPES = {
  wholeBible: BOOKS,
  oldTestament: OLD_TESTAMENT,
  newTestament: NEW_TESTAMENT,
};

export const booksIn = scope => WIDE_SCOPES[scope] ?? [scope];

export const countIn = (scope, counts) =>
  sumBy(booksIn(scope), book => counts[book] ?? 0);
