import { describeRef } from '../rules/bible/describeRef.js';
import { pickTranslation } from '../rules/bible/translations.js';
import { listDays, shiftDay } from '../rules/days.js';
import { createHandOver } from './handOver.js';

const DAYS_AHEAD = 45;
const STUDY_LINK = 'streamside://daily-verse';

/** Leaves the coming days' verses with the widget, which shows them without the app. */
export const createWidget = account => {
  const { device, storage, records, library, readings, clock, i18n, onClose } =
    account;

  const hand = days =>
    device.widget.setDays({ version: 1, link: STUDY_LINK, days });

  const verseOn = async (day, translation) => {
    const { ref } = await readings.verseOn(day);
    // A translation may lack the verse, as a Greek New Testament lacks the Psalms.
    for (const id of [translation, 'web']) {
      const verses = await library.readPassage(id, ref);
      if (verses.length > 0) {
        const { abbreviation } = library.getState().installed[id];
        return {
          reference: `${describeRef(ref, i18n.t)} · ${abbreviation}`,
          text: verses.map(verse => verse.text).join(' '),
        };
      }
    }
  };

  const update = async () => {
    if (!device.widget) {
      return;
    }
    const [prefs] = await records.list('readerPrefs');
    const { installed } = library.getState();
    const translation = pickTranslation(
      installed,
      prefs?.translation,
      i18n.language,
    );
    const today = clock.today();
    const edition = [today, translation, i18n.language].join();
    if (edition === (await storage.get('widget'))) {
      return;
    }
    const days = {};
    // Yesterday too, for someone who flies west.
    for (const day of listDays(
      shiftDay(today, -1),
      shiftDay(today, DAYS_AHEAD),
    )) {
      days[day] = await verseOn(day, translation);
    }
    await hand(days);
    await storage.set('widget', edition);
  };

  // The verses are the same for everyone, so they stay after a sign-out.
  const { refresh, refreshQuietly } = createHandOver(account, { update });
  records.subscribe('readerPrefs', refreshQuietly);
  onClose(clock.subscribe(refreshQuietly));
  onClose(
    library.subscribe(
      (now, before) => now.installed !== before.installed && refreshQuietly(),
    ),
  );

  return { refresh };
};
