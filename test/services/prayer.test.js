import fc from 'fast-check';
import { setUpVault } from '../../dev/setUpVault.js';
import { createTranslator } from '../../src/localization/translator.js';
import { BOOKS } from '../../src/constants/canon.js';
import { refExists } from '../../src/rules/bible/references.js';
import { prayerCards } from '../../src/rules/collections/prayer.js';
import { shiftDay } from '../../src/rules/days.js';
import { cardForm, writeVerses } from '../../src/rules/prayer/cardForm.js';
import { toAnswerRows, toCardRows } from '../../src/rules/prayer/cardRows.js';
import {
  cardsLeftOn,
  daysPerRound,
  nextSession,
} from '../../src/rules/prayer/rotation.js';
import {
  PRAYER_PASSAGES,
  passagesFor,
} from '../../src/rules/prayer/scripture.js';
import { setUpWorld, syncAll } from '../support/world.js';

const THURSDAY = '2027-01-07';
const card = (id, fields) => ({
  ...prayerCards.defaults,
  id,
  title: id,
  ...fields,
});
const idsOf = rows => rows.map(row => row.id);
const pray = (cards, day) =>
  cards.forEach(prayed => {
    prayed.prayedAt = new Date(`${day}T20:00`).toISOString();
    prayed.prayedCount += 1;
  });

describe('the daily selection', () => {
  test('reaches every card in each round, however many days are missed', () => {
    const numbers = [60, 12, 4].map(max => fc.integer({ min: 1, max }));
    const isFair = (count, perDay, gap) => {
      const cards = Array.from({ length: count }, (_, index) =>
        card(`c${index}`),
      );
      const days = daysPerRound(cards, perDay);
      for (let round = 0; round < 3; round += 1) {
        const reached = new Set();
        for (let step = 0; step < days; step += 1) {
          const day = shiftDay(THURSDAY, (round * days + step) * gap);
          const chosen = cardsLeftOn(cards, day, perDay);
          expect(chosen).toHaveLength(Math.min(count, perDay));
          chosen.forEach(({ id }) => reached.add(id));
          pray(chosen, day);
        }
        expect(reached.size).toBe(count);
      }
      const counts = cards.map(({ prayedCount }) => prayedCount);
      expect(Math.max(...counts) - Math.min(...counts)).toBeLessThanOrEqual(1);
    };
    fc.assert(fc.property(...numbers, isFair), {
      seed: 6,
      numRuns: 8,
      examples: [[200, 5, 1]],
    });
  });

  test('adds cards set for the weekday, and shrinks as they are prayed', () => {
    const cards = [
      card('a'),
      card('b'),
      card('c'),
      card('thursday', { weekdays: [4] }),
      card('friday', { weekdays: [5] }),
      card('answered', { status: 'answered', weekdays: [4] }),
      card('archived', { status: 'archived' }),
    ];
    expect(idsOf(cardsLeftOn(cards, THURSDAY, 2))).toEqual([
      'thursday',
      'a',
      'b',
    ]);
    pray([cards[0], cards[3]], THURSDAY);
    expect(idsOf(cardsLeftOn(cards, THURSDAY, 2))).toEqual(['b']);
    pray([cards[1]], THURSDAY);
    expect(cardsLeftOn(cards, THURSDAY, 2)).toEqual([]);
    expect(idsOf(nextSession(cards, THURSDAY, 2))).toEqual(['c', 'friday']);
  });
});

describe('Scripture to pray', () => {
  const overAWeek = fields =>
    Array.from({ length: 7 }, (_, step) =>
      passagesFor(card('x', fields), shiftDay(THURSDAY, step)),
    ).flat();

  test('every chosen passage exists', () => {
    expect(PRAYER_PASSAGES.filter(ref => !refExists(ref))).toEqual([]);
  });

  test('a card’s own verses come first', () => {
    expect(
      new Set(overAWeek({ body: 'cancer', verseRefs: ['JHN.1.5'] })),
    ).toEqual(new Set(['JHN.1.5']));
  });

  test.each([
    ['Her surgery on Friday', 'JER.17.14'],
    ['Su CIRUGÍA', 'JER.17.14'],
    ['Vår församling', 'ROM.15.5-ROM.15.6'],
    ['Will from Illinois', 'ROM.15.13'],
  ])('“%s” gets a passage that fits', (body, ref) => {
    expect(overAWeek({ body })).toContain(ref);
  });
});

describe('linked verses', () => {
  const read = (verseRefs, language = 'en') => {
    const { data, error } = cardForm(language).safeParse({
      title: 'x',
      body: '',
      verseRefs,
    });
    return data?.verseRefs ?? error.issues[0].message;
  };

  test.each([
    ['', []],
    ['ps 23; 91;', ['PSA.23', 'PSA.91']],
    ['John 3:16, 18, 1 Pet 5:7', ['JHN.3.16', 'JHN.3.18', '1PE.5.7']],
    ['John 3:16, Mark 23:1', 'prayer.errors.verses'],
    ['my verse', 'prayer.errors.verses'],
    ['Psalms', 'prayer.errors.longPassage'],
  ])('“%s” is read or refused whole', (text, expected) => {
    expect(read(text)).toEqual(expected);
  });

  test.each(['en', 'es', 'sv'])(
    'the editor reads back what it shows, in %s',
    language => {
      const { t } = createTranslator({ device: { getLocale: () => language } });
      const refs = BOOKS.flatMap(book => [
        `${book}.1`,
        `${book}.1.1`,
        `${book}.1.2-${book}.1.4`,
      ]);
      expect(
        refs.flatMap(ref => read(writeVerses([ref], t), language)),
      ).toEqual(refs);
    },
  );
});

test('cards are grouped, and a search also finds archived ones', () => {
  const cards = [
    card('Perú', { kind: 'topic', listId: 'world' }),
    card('Mom', { body: 'Her trip to Peru' }),
    card('Old', { status: 'archived', body: 'peru trip' }),
  ];
  const shown = (shelf, query = '') =>
    idsOf(toCardRows(cards, { shelf, query }));
  expect(shown('all')).toEqual(['person', 'Mom', 'topic', 'Perú']);
  expect(shown('all', ' PERU trip')).toEqual(['person', 'Mom', 'Old']);
  expect(shown('world', 'peru')).toEqual(['topic', 'Perú']);
  expect(shown('archived')).toEqual(['person', 'Old']);
});

describe('on a phone', () => {
  const world = setUpWorld();

  test('answers are dated, listed newest first and can be reopened', async () => {
    const { prayer, records } = (await world.addPhone()).account;
    const [job, flat] = await records.saveMany('prayerCards', [
      { title: 'Job' },
      { title: 'Flat' },
    ]);
    const timeline = async () =>
      idsOf(toAnswerRows(await records.list('prayerCards')));
    await prayer.markAnswered(job, { date: THURSDAY, note: 'Hired' });
    await prayer.markAnswered(flat, { date: '2026-12-24', note: '' });
    expect(await timeline()).toEqual(['2027-01', job.id, '2026-12', flat.id]);

    await prayer.reopen(job.id);
    await expect(
      prayer.markAnswered(job, { date: '2027-01-08', note: '' }),
    ).rejects.toThrow('futureAnswer');
    expect(await timeline()).toEqual(['2026-12', flat.id]);
  });

  test('a prayed card does not log the habit, but a finished session does', async () => {
    const { prayer, habits } = (await world.addPhone()).account;
    await habits.choose([{ kind: 'prayer' }]);
    await prayer.markPrayed((await prayer.saveCard({ title: 'Mom' })).id);
    expect(habits.getState().pending).toEqual(['prayer']);
    await prayer.finishSession();
    expect(habits.getState().pending).toEqual([]);
  });

  test('two devices’ edits of a sealed card merge', async () => {
    const [first, second] = [await world.addPhone(), await world.addPhone()];
    const code = await setUpVault(first.account);
    const opened = await first.account.prayer.saveCard({
      title: 'Mom',
      body: 'Surgery',
    });
    await syncAll(first);
    await second.account.vault.unlock(code);

    await first.account.prayer.saveCard({ body: 'Surgery\nOn Friday' }, opened);
    await second.account.prayer.saveCard(
      { body: 'Surgery\nFor peace' },
      opened,
    );
    await second.account.prayer.markAnswered(opened, {
      date: THURSDAY,
      note: 'Home',
    });
    await syncAll(first, second);
    expect(await first.account.records.list('prayerCards')).toMatchObject([
      {
        body: 'Surgery\nOn Friday\nFor peace',
        status: 'answered',
        answerNote: 'Home',
      },
    ]);
  });
});
