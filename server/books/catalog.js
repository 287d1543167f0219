import axios from 'axios';
import * as z from 'zod';
import { LONGEST_BOOK, SEARCH_RESULTS } from '../../src/constants/books.js';
import { LIMITS } from '../../src/constants/limits.js';

const TIMEOUT_MS = 8000;
const REPLY_BYTES = 1024 * 1024;
const AUTHORS_NAMED = 3;
// The answer to a search that is too short or too common, such as "the".
const TOO_VAGUE = 422;

// Anyone can edit such a catalogue, so one odd entry must not spoil the rest.
const entry = z.object({
  title: z.string().trim().min(1),
  author_name: z.array(z.string()).catch([]),
  number_of_pages_median: z
    .int()
    .min(1)
    .max(LONGEST_BOOK)
    .optional()
    .catch(undefined),
});
const reply = z.object({ docs: z.array(entry.nullable().catch(null)) });

// The catalogue reads punctuation and capital AND, OR and NOT as operators.
const asPlainWords = text =>
  text
    .toLowerCase()
    .replace(/[^\p{L}\p{M}\p{N}'’]+/gu, ' ')
    .trim();

const shorten = text => text.slice(0, LIMITS.titleCharacters);

/** Asks a catalogue that speaks Open Library's search API for an `isbn`, or else for `text`. */
export const searchCatalog = async (baseURL, { text, isbn }) => {
  const { data, status } = await axios.get('search.json', {
    baseURL,
    params: {
      q: isbn ? `isbn:${isbn}` : asPlainWords(text),
      fields: Object.keys(entry.shape).join(),
      limit: SEARCH_RESULTS,
    },
    headers: { 'user-agent': 'Streamside' },
    signal: AbortSignal.timeout(TIMEOUT_MS),
    validateStatus: code => code === 200 || code === TOO_VAGUE,
    maxContentLength: REPLY_BYTES,
    // The server calls no host but the one that its settings name.
    maxRedirects: 0,
    proxy: false,
  });
  if (status === TOO_VAGUE) {
    return [];
  }
  return reply
    .parse(data)
    .docs.filter(Boolean)
    .slice(0, SEARCH_RESULTS)
    .map(found => ({
      title: shorten(found.title),
      author: shorten(found.author_name.slice(0, AUTHORS_NAMED).join(', ')),
      isbn,
      pages: found.number_of_pages_median,
    }));
};
