import { chaptersIn } from '../../src/rules/bible/references.js';
import { shiftDay } from '../../src/rules/days.js';

/** The Gospels, a chapter a day up to yesterday. */
export const stats = ({ records, clock }) =>
  records.saveMany(
    'chapterReads',
    chaptersIn('MAT.1-JHN.21').map((ref, index, all) => ({
      ref,
      date: shiftDay(clock.today(), index - all.length),
    })),
  );
