import { dequal } from 'dequal/lite';
import pLimit from 'p-limit';
import { pickTranslation } from '../../rules/bible/translations.js';
import { readPrefs } from '../records/readPrefs.js';
import {
  listDevotionals,
  listPlanDays,
  listStations,
  storeBible,
} from './carTabs.js';
import { openProgramme } from './programmes/index.js';
import { itemsOfAll } from './queueLoader.js';

const SETTLE_MS = 5000;
const WATCHED = [
  'plans',
  'planDays',
  'memoryVerses',
  'radioPrefs',
  'readerPrefs',
];

const catalogOf = (tabs, t) => ({
  id: 'root',
  title: t('common.appName'),
  children: Object.entries(tabs).map(([id, children]) => ({
    id,
    title: t(`listening.car.${id}`),
    children,
  })),
  strings: {
    back: t('listening.car.back'),
    forward: t('listening.car.forward'),
    more: t('listening.car.more'),
    close: t('common.close'),
    empty: t('listening.car.empty'),
    noVoice: t('listening.car.noVoice'),
    unplayable: t('listening.car.unplayable'),
  },
});

/** Gives the function that brings the car's catalog and queues up to date. */
export const createCarWriter = account => {
  const { device, library, records, deviceStorage, narration, i18n } = account;
  const stored = new Map();
  let shown = null;

  const store = async (name, programme) => {
    // A row whose pack is not on the device is left out.
    const source = await openProgramme(account, programme).catch(() => null);
    const items = source ? await itemsOfAll(source) : [];
    if (items.length > 0) {
      const loop = Boolean(source.loop);
      await device.car.storeQueue(name, {
        programme: JSON.stringify(programme),
        loop,
        items,
      });
    }
    return items.length > 0;
  };

  return async () => {
    const { installed } = library.getState();
    const reader = await readPrefs(records, 'readerPrefs');
    const translation = pickTranslation(
      installed,
      reader.translation,
      i18n.language,
    );
    const edition = JSON.stringify([
      i18n.language,
      installed[translation]?.file,
      (await narration.list()).map(({ file, chapters }) => [
        file,
        chapters.size,
      ]),
    ]);

    let bible = await deviceStorage.get('car/bible');
    if (bible?.edition !== edition) {
      bible = { edition, rows: await storeBible(account, translation) };
      await deviceStorage.set('car/bible', bible);
    }

    const known = new Map(stored);
    stored.clear();
    const storeRows = async listed => {
      const rows = [];
      for (const { programme, version, ...row } of listed) {
        const key = JSON.stringify([edition, programme, version]);
        if (known.get(row.id) === key || (await store(row.id, programme))) {
          stored.set(row.id, key);
          rows.push({ ...row, queue: row.id });
        }
      }
      return rows;
    };
    const tabs = {
      bible: bible.rows,
      plans: await storeRows(await listPlanDays(account, translation)),
      devotionals: await storeRows(await listDevotionals(account)),
      radio: await storeRows(await listStations(account)),
    };
    const catalog = catalogOf(tabs, i18n.t);
    if (!dequal(catalog, shown)) {
      await device.car.setCatalog(catalog);
      shown = catalog;
    }
  };
};

/** Keeps the car up to date. Gives the function that stops, and leaves the car empty. */
export const supplyCar = account => {
  const { device, records, library, narration, clock, i18n } = account;
  const write = createCarWriter(account);
  const inTurn = pLimit(1);
  let timer;

  // What fails is written at the next change.
  const writeSoon = () => {
    clearTimeout(timer);
    timer = setTimeout(() => inTurn(write).catch(() => {}), SETTLE_MS);
  };
  const stops = [
    ...WATCHED.map(name => records.subscribe(name, writeSoon)),
    ...[library, narration, clock, account.preferences].map(store =>
      store.subscribe(writeSoon),
    ),
  ];
  writeSoon();

  return () => {
    clearTimeout(timer);
    stops.forEach(stop => stop());
    return inTurn(async () => {
      await account.deviceStorage.set('car/bible', null);
      await device.car.setCatalog(catalogOf({}, i18n.t));
    });
  };
};
