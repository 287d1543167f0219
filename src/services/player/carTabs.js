import { TESTAMENTS } from '../../constants/canon.js';
import { describeRef } from '../../rules/bible/describeRef.js';
import { listDays, shiftDay } from '../../rules/days.js';
import { playlistOf } from '../../rules/listening/radio.js';
import { ownDays } from '../../rules/plans/portion.js';
import { readPrefs } from '../records/readPrefs.js';
import { openProgramme } from './programmes/index.js';
import { itemsOfAll } from './queueLoader.js';

// The car stays right for this long without the app being opened.
const DAYS_AHEAD = 7;

/** Stores a queue for each book, which names the book that follows, and gives the rows. */
export const storeBible = async (account, translation) => {
  const { t } = account.i18n;
  const programme = { kind: 'bible', translation };
  const source = await openProgramme(account, programme);
  const books = [...new Set(source.parts.map(chapter => chapter.slice(0, 3)))];
  const rows = [];

  for (const [order, book] of books.entries()) {
    const items = await itemsOfAll(
      source,
      source.parts.filter(chapter => chapter.startsWith(book)),
    );
    await account.device.car.storeQueue(book, {
      programme: JSON.stringify(programme),
      loop: false,
      next: books[order + 1],
      items,
    });
    const children = items.flatMap(({ part, title, offsetMs }, index) =>
      offsetMs === 0 ? [{ id: part, title, queue: book, index }] : [],
    );
    rows.push({ id: book, title: t(`canon.${book}`), children });
  }
  return Object.entries(TESTAMENTS)
    .map(([id, within]) => ({
      id,
      title: t(`listening.car.${id}`),
      children: rows.filter(row => within.includes(row.id)),
    }))
    .filter(({ children }) => children.length > 0);
};

// The other tabs list programmes. A row's `version` changes whenever its queue would.

export const listPlanDays = async ({ plans, i18n: { t } }, translation) =>
  (await plans.listPortions())
    .filter(({ plan }) => plan.type !== 'creed')
    .flatMap(({ plan, days }) =>
      ownDays(plan, days)
        .filter(day => !day.doneAt)
        .slice(0, DAYS_AHEAD)
        .map((day, order) => ({ plan, order, ...day })),
    )
    .sort((a, b) => a.order - b.order)
    .map(({ plan, dayIndex, refs }) => ({
      id: `plan-${plan.id}-${dayIndex}`,
      title: refs.map(ref => describeRef(ref, t)).join('; '),
      subtitle: t('listening.car.planDay', {
        plan: plan.title,
        day: dayIndex + 1,
      }),
      programme: { kind: 'plan', translation, planId: plan.id, dayIndex, refs },
    }));

export const listDevotionals = async ({ clock, readings, i18n: { t } }) => {
  const hasSpurgeon = await readings.hasSpurgeon();
  return listDays(
    clock.today(),
    shiftDay(clock.today(), DAYS_AHEAD - 1),
  ).flatMap(date =>
    ['morning', 'evening'].map(part => ({
      id: `${part}-${date}`,
      title: t(`listening.devotionals.${part}`),
      subtitle: t(
        hasSpurgeon ? 'listening.spurgeon' : `readings.psalmFor.${part}`,
      ),
      date,
      programme: { kind: 'devotional', date, part },
    })),
  );
};

export const listStations = async ({ records, clock, i18n: { t } }) => {
  const [all, prefs] = await Promise.all([
    records.list('memoryVerses'),
    readPrefs(records, 'radioPrefs'),
  ]);
  return [...new Set(['due', 'all', prefs.playlist])].map(playlist => {
    const programme = { ...prefs, kind: 'radio', playlist };
    const verses = playlistOf(all, programme, clock.today());
    return {
      id: `radio-${playlist}`,
      title:
        playlist === 'collection'
          ? prefs.collection
          : t(`listening.playlists.${playlist}`),
      subtitle: t('listening.verses', { count: verses.length }),
      programme,
      version: verses.map(({ id, recordingKey }) => id + recordingKey).join(),
    };
  });
};
