import { shiftDay } from '../../src/rules/days.js';
import { readTemplate } from '../../src/rules/plans/templates.js';

const READ_SO_FAR = { gospels: 12, psalmsAndProverbs: 4 };

export const plans = async account => {
  const { library, clock, i18n } = account;
  for (const [id, daysRead] of Object.entries(READ_SO_FAR)) {
    const startDate = shiftDay(clock.today(), -daysRead);
    const plan = await account.plans.create({
      ...(await readTemplate(library, id)),
      title: i18n.t(`plans.templates.${id}.title`),
      startDate,
    });
    await account.plans.saveDays(
      plan,
      Array.from({ length: daysRead }, (_, dayIndex) => {
        const doneOn = shiftDay(startDate, dayIndex);
        return {
          dayIndex,
          doneOn,
          doneAt: new Date(`${doneOn}T06:20`).toISOString(),
        };
      }),
    );
  }
};
