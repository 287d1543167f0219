import { openLibraryShelf, openShelves } from '../../content/openShelves.js';
import { startPhone } from '../../dev/standInPhone.js';
import { versesOf } from '../../src/rules/bible/chapters.js';
import { expectSameAsScan } from '../support/plainScan.js';

const isBuilt = id => id === 'kjv' || openLibraryShelf().find(id);

let library;
beforeAll(async () => {
  ({ library } = await startPhone({ shelves: await openShelves() }));
});

describe.each([
  ['kjv', 'en', '"jesus wept"', 'JHN.11.35'],
  ['rv1909', 'es', 'corazon', 'PSA.51.10'],
  ['swe1917', 'sv', 'förlåt*', 'MAT.6.12'],
  ['sblgnt', 'grc', 'λογος', 'JHN.1.1'],
  ['wlc', 'hbo', 'בראשית', 'GEN.1.1'],
])('%s', (id, language, query, ref) => {
  (isBuilt(id) ? test : test.skip)(
    'search finds what a scan of the whole text finds',
    async () => {
      const { chapters } = await library.readNumbering(id);
      const verses = await Promise.all(
        chapters.map(async chapter =>
          versesOf(chapter, await library.readChapter(id, chapter)),
        ),
      );
      const documents = verses
        .flat()
        .map(verse => ({ key: verse.ref, text: verse.text }));

      expect((await library.search(id, query)).keys()).toContain(ref);
      await expectSameAsScan(
        documents,
        language,
        text => library.search(id, text),
        40,
      );
    },
  );
});
