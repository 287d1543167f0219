import { bookQuery, bookSearchReply } from '../../src/rules/api/books.js';
import { readIsbn } from '../../src/rules/books/isbn.js';
import { searchCatalog } from './catalog.js';
import { searchClassics, withoutRepeats } from './search.js';

export const bookRoutes = async server => {
  const { BOOK_CATALOG_URL } = server.settings;

  server.get(
    '/books/search',
    {
      config: { rateLimit: { max: 60, timeWindow: '1 minute' } },
      schema: { querystring: bookQuery, response: { 200: bookSearchReply } },
    },
    async request => {
      const text = request.query.q;
      const classics = searchClassics(text);
      if (!BOOK_CATALOG_URL || !text) {
        return { books: classics, catalog: 'notAsked' };
      }
      try {
        const found = await searchCatalog(BOOK_CATALOG_URL, {
          text,
          isbn: readIsbn(text).isbn,
        });
        return {
          books: withoutRepeats([...classics, ...found]),
          catalog: 'answered',
        };
      } catch ({ name, code, status }) {
        // The error itself holds what the user searched for.
        request.log.warn(
          { cause: code ?? name, status },
          'The book catalogue did not answer',
        );
        return { books: classics, catalog: 'unreachable' };
      }
    },
  );
};
