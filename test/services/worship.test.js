import { readHymn } from '../../content/songs/readHymn.js';
import { readPsalter } from '../../content/songs/readPsalter.js';
import {
  CHAPTERS,
  chapterOf,
  versesIn,
} from '../../src/rules/bible/references.js';
import { prepareOrder } from '../../src/rules/worship/order.js';
import { questionsOn } from '../../src/rules/worship/questions.js';
import { readingFrom, verseAfter } from '../../src/rules/worship/reading.js';
import { verseForm } from '../../src/rules/worship/verseForm.js';
import { setTimeZone } from '../support/timeZone.js';
import { setUpWorld, syncAll } from '../support/world.js';

describe('on a phone with only the core library', () => {
  const world = setUpWorld();

  const orderOn = async ({ account }) =>
    prepareOrder(
      account.library,
      await account.worship.choose({}),
      'en',
      account.clock.today(),
    );
  const hold = async phone =>
    phone.account.worship.finish(await orderOn(phone));

  test('readings cover every verse once, are short, and have worded questions', async () => {
    const { library, i18n } = (await world.addPhone()).account;
    const readings = [];
    let verse = 'GEN.1.1';
    for (const chapter of CHAPTERS) {
      const blocks = await library.readChapter('web', chapter);
      while (chapterOf(verse) === chapter) {
        readings.push(readingFrom(verse, blocks));
        verse = verseAfter(readings.at(-1));
      }
    }
    expect(verse).toBe('GEN.1.1');
    expect(readings.flatMap(versesIn).join()).toBe(
      CHAPTERS.flatMap(versesIn).join(),
    );
    expect(readings.filter(ref => versesIn(ref).length > 22)).toEqual([]);
    const keys = new Set(readings.flatMap(questionsOn).map(({ key }) => key));
    expect([...keys].filter(key => !i18n.t(key).endsWith('?'))).toEqual([]);
  });

  test('two phones at one table log one worship and move on once', async () => {
    const phones = [await world.addPhone(), await world.addPhone()];
    const first = await orderOn(phones[0]);
    expect(first).toMatchObject({ catechism: null, song: { ref: 'PSA.100' } });
    await Promise.all(phones.map(hold));
    await syncAll(...phones);

    expect(await phones[1].account.records.list('worshipLogs')).toMatchObject([
      { date: '2027-01-07', passage: first.passage },
    ]);
    const next = await orderOn(phones[1]);
    expect(versesIn(next.passage)[0]).toBe(verseAfter(first.passage));
    expect(next.song.ref).toBe('PSA.23');
  });

  test('carols come round from Advent to Epiphany, or when the family picks one', async () => {
    const { library, worship } = (await world.addPhone()).account;
    const hymns = ['doxology', 'o-little-town', 'silent-night'].map(ref => ({
      ref,
    }));
    const withHymns = {
      ...library,
      getState: () => ({ installed: { hymns: {} } }),
      open: async () => ({ read: async () => hymns }),
    };
    const prefs = await worship.choose({ places: { hymns: 'o-little-town' } });
    const sungOn = async (day, pickedSong) =>
      (await prepareOrder(withHymns, { ...prefs, pickedSong }, 'en', day)).log
        .song.ref;

    expect(await sungOn('2027-11-26')).toBe('doxology');
    expect(await sungOn('2027-11-27')).toBe('o-little-town');
    expect(await sungOn('2028-01-06')).toBe('o-little-town');
    expect(await sungOn('2028-01-07')).toBe('doxology');
    expect(await sungOn('2028-07-01', 'o-little-town')).toBe('o-little-town');
  });

  test('places in packs that the phone lacks are kept', async () => {
    const phone = await world.addPhone();
    const places = { wsc: 'wsc/question/9', hymns: 'doxology' };
    await phone.account.worship.choose({ catechism: 'wsc', places });
    await hold(phone);
    expect(await phone.account.records.list('worshipPrefs')).toMatchObject([
      { catechism: 'wsc', places },
    ]);
  });

  test('reminders fall on the chosen days, except one on which the family has met', async () => {
    setTimeZone('America/New_York');
    const phone = await world.addPhone({ time: '2027-03-11T09:00' });
    const expectNext = async (...days) => {
      await phone.account.reminders.ask();
      expect(
        phone.device.notifications
          .soonestFirst()
          .slice(0, 2)
          .map(({ at }) => new Date(at)),
      ).toEqual(days.map(day => new Date(`2027-03-${day}T18:30`)));
    };
    await phone.account.worship.choose({
      weekdays: [0, 4],
      reminderTime: '18:30',
    });
    await expectNext(11, 14);
    await hold(phone);
    await expectNext(14, 18);
  });
});

test('a reading ends at a heading rather than at a nearer paragraph', () => {
  const paragraph = (...verses) => ({
    kind: 'paragraph',
    spans: verses.map(verse => ({ verse })),
  });
  const blocks = [
    paragraph(1, 8),
    { kind: 'heading', spans: [] },
    paragraph(9, 11),
    paragraph(12, 45),
  ];
  expect(readingFrom('MRK.1.1', blocks)).toBe('MRK.1.1-MRK.1.8');
});

test.each([
  ['jn 3:16', 'JHN.3.16'],
  ['Psalm 23', 'PSA.23'],
  ['', 'errors.required'],
  ['Mark 23:1', 'worship.errors.verse'],
  ['Psalm 119', 'worship.errors.longVerse'],
])('the memory verse "%s" gives %s', (memoryVerse, expected) => {
  const { data, error } = verseForm('en').safeParse({ memoryVerse });
  expect(data?.memoryVerse ?? error.issues[0].message).toBe(expected);
});

test('a hymn loses its chords without splitting a word', () => {
  const en = {
    author: 'Anon.',
    stanzas: ['[G] Re[D7]joice [C] now\nA[G]men [D]'],
  };
  expect(
    readHymn(JSON.stringify({ tune: 'ST. ANNE', texts: { en } })),
  ).toMatchObject({
    stanzas: ['Rejoice now\nAmen'],
    tunes: ['St. Anne'],
  });
});

test('a long psalm is cut between sentences, or at its letters', () => {
  const sizes = stanzas =>
    readPsalter(
      JSON.stringify({ psalms: [{ number: 1, text: stanzas.join('\n\n') }] }),
    ).map(song => song.stanzas.length);
  expect(sizes([...'.....,........'].map(end => `one\ntwo${end}`))).toEqual([
    7, 7,
  ]);
  expect(sizes(['Aleph', 'a\nb.', 'c\nd.', 'Beth', 'e\nf.'])).toEqual([2, 1]);
});
