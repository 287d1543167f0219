const YEAR_MS = 365 * 24 * 60 * 60 * 1000;
const NOW = Date.UTC(2027, 0, 7);
const DAYS = ['2026-11-30', '2026-12-31', '2027-01-01'];

// A plain and a sealed collection of text.
const TEXTS = {
  notes: { field: 'body', rest: at => ({ ref: 'PSA.1.3', updatedAt: at }) },
  prayerCards: { field: 'body', rest: () => ({ title: 'Our church' }) },
};

export const SIMULATED_COLLECTIONS = [...Object.keys(TEXTS), 'habitLogs'];

export const linesOf = (name, record) =>
  record?.[TEXTS[name]?.field]?.split('\n').filter(Boolean) ?? [];

/**
 * Writes lines that are each unique, and knows which must survive: every one
 * whose save succeeded, unless it was removed by someone who could see it.
 */
export const createSimulatedUser = chance => {
  const saved = [];
  const removed = new Set();
  let written = 0;

  const wrongClock = () =>
    new Date(NOW + chance.below(20 * YEAR_MS) - 10 * YEAR_MS).toISOString();

  const choose = async (records, name) =>
    chance.pick(
      [...(await records.list(name))].sort((a, b) => a.id.localeCompare(b.id)),
    );

  const write = async (records, whileEditing) => {
    const name = chance.pick(Object.keys(TEXTS));
    const opened = chance.happens(0.8)
      ? await choose(records, name)
      : undefined;
    await whileEditing();
    const lines = linesOf(name, opened);
    if (chance.happens(0.2)) {
      lines
        .splice(chance.below(lines.length), 1)
        .forEach(line => removed.add(line));
    }
    const line = `line ${(written += 1)}`;
    lines.splice(chance.below(lines.length + 1), 0, line);
    const { field, rest } = TEXTS[name];
    const id = opened?.id ?? `${chance.below(3)}-${written}`;
    await records.save(
      name,
      { id, ...rest(wrongClock()), [field]: lines.join('\n') },
      opened,
    );
    saved.push(line);
  };

  const remove = async (records, whileEditing) => {
    const name = chance.pick(SIMULATED_COLLECTIONS);
    const record = await choose(records, name);
    if (record) {
      linesOf(name, record).forEach(line => removed.add(line));
      const undo = await records.remove(name, record.id);
      if (chance.happens(0.3)) {
        await whileEditing();
        await undo();
      }
    }
  };

  const tick = records =>
    records.save('habitLogs', {
      habitKind: 'prayer',
      date: chance.pick(DAYS),
      completedAt: wrongClock(),
    });

  return {
    act: (records, whileEditing) =>
      chance.pick([write, write, write, write, remove, tick])(
        records,
        whileEditing,
      ),
    linesToKeep: () => saved.filter(line => !removed.has(line)),
  };
};
