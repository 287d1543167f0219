import { ROUTES } from '../constants/routes.js';
import { fromDay, listDays, monthOf, shiftDay } from '../rules/days.js';

const DAYS_REMINDED = 14;

export const createWorshipStore = ({ records, clock, reminders, i18n }) => {
  const listReminders = async () => {
    const [prefs] = await records.list('worshipPrefs');
    if (!prefs?.reminderTime) {
      return [];
    }
    const today = clock.today();
    const logs = await records.list('worshipLogs', [monthOf(today)]);
    return listDays(today, shiftDay(today, DAYS_REMINDED))
      .filter(day => prefs.weekdays.includes(fromDay(day).getDay()))
      .filter(day => !logs.some(log => log.date === day))
      .map(day => ({
        key: 'worship',
        at: new Date(`${day}T${prefs.reminderTime}`).getTime(),
        title: i18n.t('worship.title'),
        body: i18n.t('worship.reminderBody'),
        screen: [ROUTES.familyWorship],
      }));
  };
  reminders.addSource(listReminders, ['worshipPrefs', 'worshipLogs']);

  /** Sets the family's choices. The `places` that are not named stay as they are. */
  const choose = async fields => {
    const [prefs] = await records.list('worshipPrefs');
    return records.save('worshipPrefs', {
      ...fields,
      places: { ...prefs?.places, ...fields.places },
    });
  };

  return {
    choose,

    /** Logs an order of worship as held today, and moves the family's place on. */
    finish: async ({ log, after }) => {
      await records.save('worshipLogs', {
        ...log,
        date: clock.today(),
        doneAt: clock.stamp(),
      });
      await choose(after);
    },
  };
};
