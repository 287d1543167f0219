import fc from 'fast-check';
import { CHAPTERS } from '../../src/rules/bible/references.js';
import { judgeDays } from '../../src/rules/habits/streaks.js';
import {
  countAccuracy,
  countAnswers,
  countChapters,
  countHabits,
  countMonths,
  countStages,
  percentOf,
} from '../../src/rules/stats/counts.js';
import { rangeAround } from '../../src/rules/stats/ranges.js';
import { setTimeZone } from '../support/timeZone.js';

// The recount works in UTC, with none of the app's date helpers.
const DAYS = Array.from({ length: 150 }, (_, index) =>
  new Date(Date.UTC(2026, 10, 1 + index)).toISOString().slice(0, 10),
);
const KINDS = ['verse', 'plan', 'book'];
const today = DAYS.at(-1);

const date = fc.constantFrom(...DAYS);
const habitKind = fc.constantFrom(...KINDS);
const many = (fields, maxLength, selector) =>
  fc.uniqueArray(fc.record(fields), { maxLength, size: 'max', selector });
const keyOf = record => record.habitKind + record.date;
const anyRange = fc
  .tuple(fc.constantFrom('week', 'month', 'year', 'all'), date, fc.nat(6))
  .map(([kind, day, weekStart]) => ({
    kind,
    span: rangeAround(kind, day, weekStart),
    today,
    weekStart,
  }));
const holds = (span, day) => !span || (day >= span.first && day <= span.last);
const check = (...parts) =>
  fc.assert(fc.property(...parts), { seed: 5, numRuns: 40 });

beforeEach(() => setTimeZone('America/New_York'));

test('completion equals a naive recount', () => {
  check(
    many({ habitKind, date, enabled: fc.boolean() }, 12, keyOf),
    many({ habitKind, date }, 300, keyOf),
    anyRange,
    (switches, logs, { span }) => {
      const shown = DAYS.filter(day => holds(span, day));
      const cells = shown.flatMap(day =>
        KINDS.filter(
          kind =>
            switches
              .filter(other => other.habitKind === kind && other.date <= day)
              .sort((a, b) => a.date.localeCompare(b.date))
              .at(-1)?.enabled,
        ).map(kind => ({
          day,
          kind,
          isDone: logs.some(log => keyOf(log) === kind + day),
        })),
      );
      const recount = keeps => ({
        done: cells.filter(cell => keeps(cell) && cell.isDone).length,
        possible: cells.filter(keeps).length,
      });

      const days = judgeDays({ switches, logs }, shown[0], shown.at(-1));
      expect(countHabits(days)).toEqual({
        ...recount(() => true),
        completeDays: shown
          .map(day => recount(cell => cell.day === day))
          .filter(({ done, possible }) => done > 0 && done === possible).length,
        byHabit: KINDS.map(kind => ({
          kind,
          ...recount(cell => cell.kind === kind),
        })).filter(({ possible }) => possible),
        byWeekday: [0, 1, 2, 3, 4, 5, 6].map(weekday =>
          recount(cell => new Date(cell.day).getUTCDay() === weekday),
        ),
      });
      for (const row of countMonths(days)) {
        expect(row).toMatchObject(
          recount(cell => cell.day.startsWith(row.month)),
        );
        expect(row.heats.filter(heat => heat === 'all')).toHaveLength(
          row.completeDays,
        );
      }
    },
  );
});

test('accuracy equals a naive recount, and each review is in one step', () => {
  check(many({ date, accuracy: fc.nat(100) }, 200), anyRange, (logs, range) => {
    const { steps, ...whole } = countAccuracy(logs, range);
    for (const [span, counted] of [
      [range.span, whole],
      ...steps.map(step => [step, step]),
    ]) {
      const scores = logs
        .filter(log => holds(span, log.date))
        .map(log => log.accuracy);
      expect(counted).toMatchObject({
        count: scores.length,
        accuracy: scores.length
          ? Math.round(scores.reduce((a, b) => a + b) / scores.length)
          : null,
      });
    }
    expect(steps.reduce((sum, step) => sum + step.count, 0)).toBe(whole.count);
  });
});

test('chapters and answers equal a naive recount', () => {
  const ref = fc.constantFrom('GEN.1', 'GEN.2', 'MAL.4', 'MAT.1', 'JUD.1');
  check(
    many({ date, ref }, 30),
    many({ answeredOn: fc.option(date) }, 30),
    anyRange,
    (reads, cards, { span }) => {
      const read = new Set(
        reads.filter(one => holds(span, one.date)).map(one => one.ref),
      );
      expect(countChapters(reads, span)).toMatchObject({
        whole: {
          done: read.size,
          possible: 1189,
          wholeBooks: Number(read.has('JUD.1')),
        },
        new: { done: read.has('MAT.1') + read.has('JUD.1'), possible: 260 },
      });
      const answers = cards.map(card => card.answeredOn).filter(Boolean);
      expect(countAnswers(cards, span)).toEqual({
        inAll: answers.length,
        inSpan: answers.filter(day => holds(span, day)).length,
      });
    },
  );
});

test('only the whole Bible is 100%, and one chapter is more than 0%', () => {
  const percentFor = refs =>
    percentOf(countChapters(refs.map(ref => ({ ref }))).whole);
  expect([[], ['GEN.1'], CHAPTERS.slice(1), CHAPTERS].map(percentFor)).toEqual([
    0, 1, 99, 100,
  ]);
});

test('verses are counted by their stage', () => {
  const verses = [0, 1, 62, 174].map(interval => ({
    interval,
    mastered: interval > 90,
  }));
  expect(
    countStages(verses).map(({ stage, done }) => `${stage} ${done}`),
  ).toEqual(['mastered 1', 'growing 2', 'new 1']);
});
