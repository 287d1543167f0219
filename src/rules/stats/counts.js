import {
  NEW_TESTAMENT,
  OLD_TESTAMENT,
  VERSE_COUNTS,
} from '../../constants/canon.js';
import { HABIT_KINDS } from '../../constants/habits.js';
import { clamp } from '../clamp.js';
import { fromDay, monthOf } from '../days.js';
import { groupBy, sumBy } from '../lists.js';
import { stageOf } from '../memory/scheduler.js';
import { earlierOf, isWithin } from '../spans.js';
import { RANGE_STEPS, splitSpan } from './ranges.js';

// A tally is `{done, possible}`. Days are those of `judgeDays`, with none left out.

export const shareOf = ({ done, possible }) => (possible ? done / possible : 0);

/** A whole percentage, which is 0 only for none and 100 only for all; null where nothing was possible. */
export const percentOf = tally => {
  const share = shareOf(tally);
  if (share > 0 && share < 1) {
    return clamp(Math.round(share * 100), 1, 99);
  }
  return tally.possible ? share * 100 : null;
};

const tallyDays = (days, countIn = kinds => kinds.length) => ({
  done: sumBy(days, ({ done }) => countIn(done)),
  possible: sumBy(days, ({ enabled }) => countIn(enabled)),
});

/** Completion in all, by habit and by weekday, with Sunday as 0. */
export const countHabits = days => {
  const firstWeekday = days[0] && fromDay(days[0].date).getDay();
  return {
    ...tallyDays(days),
    completeDays: sumBy(days, ({ isComplete }) => isComplete),
    byHabit: HABIT_KINDS.map(kind => ({
      kind,
      ...tallyDays(days, kinds => kinds.includes(kind)),
    })).filter(({ possible }) => possible > 0),
    byWeekday: Array.from({ length: 7 }, (_, weekday) =>
      tallyDays(
        days.filter((day, index) => (firstWeekday + index) % 7 === weekday),
      ),
    ),
  };
};

const heatOf = ({ enabled, done, isComplete }) => {
  if (done.length === 0) {
    return 'none';
  }
  if (isComplete) {
    return 'all';
  }
  return done.length * 2 > enabled.length ? 'most' : 'some';
};

/** Each month's tally and `completeDays`, with the `heats` of its days: none, some, most or all. */
export const countMonths = days => {
  const byMonth = groupBy(days, ({ date }) => monthOf(date));
  return Object.entries(byMonth).map(([month, own]) => ({
    month,
    ...tallyDays(own),
    completeDays: sumBy(own, ({ isComplete }) => isComplete),
    heats: own.map(heatOf),
  }));
};

export const countStages = verses =>
  ['mastered', 'growing', 'new'].map(stage => ({
    stage,
    done: sumBy(verses, verse => stageOf(verse) === stage),
    possible: verses.length,
  }));

const during = (span, records, field = 'date') =>
  span ? records.filter(record => isWithin(record[field], span)) : records;

const averageOf = logs => ({
  count: logs.length,
  accuracy: logs.length
    ? Math.round(sumBy(logs, ({ accuracy }) => accuracy) / logs.length)
    : null,
});

/** The `count` and mean `accuracy` of a range's reviews, in all and in each of its `steps`. */
export const countAccuracy = (reviewLogs, { kind, span, today, weekStart }) => {
  const logs = during(span, reviewLogs);
  const charted = span ?? {
    first: logs.map(({ date }) => date).reduce(earlierOf, today),
    last: today,
  };
  return {
    ...averageOf(logs),
    steps: splitSpan(charted, RANGE_STEPS[kind], weekStart).map(step => ({
      ...step,
      ...averageOf(during(step, logs)),
    })),
  };
};

/** Chapters read in the `whole` Bible and each testament. A chapter counts once. */
export const countChapters = (chapterReads, span) => {
  const read = new Set(during(span, chapterReads).map(({ ref }) => ref));
  const [older, newer] = [OLD_TESTAMENT, NEW_TESTAMENT].map(books =>
    books.map(book => ({
      done: VERSE_COUNTS[book].filter((_, index) =>
        read.has(`${book}.${index + 1}`),
      ).length,
      possible: VERSE_COUNTS[book].length,
    })),
  );
  const tallyBooks = books => ({
    done: sumBy(books, ({ done }) => done),
    possible: sumBy(books, ({ possible }) => possible),
    wholeBooks: sumBy(books, ({ done, possible }) => done === possible),
  });
  return {
    whole: tallyBooks([...older, ...newer]),
    old: tallyBooks(older),
    new: tallyBooks(newer),
  };
};

/** An answered card counts even once it is archived. */
export const countAnswers = (cards, span) => {
  const answered = cards.filter(({ answeredOn }) => answeredOn);
  return {
    inSpan: during(span, answered, 'answeredOn').length,
    inAll: answered.length,
  };
};
