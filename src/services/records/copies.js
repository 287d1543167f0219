import { monthOf } from '../../rules/days.js';

const TOMBSTONES = 'deleted';

/**
 * One collection's copies of the server's rows, `{id, rev, data}`. They are kept
 * in shards, by month or else by the id's first digit, so that a screen reads and
 * a write rewrites only a small part of a long history.
 */
export const createCopies = (storage, name, { datedBy, redated }) => {
  const prefix = `copies/${name}/`;
  const shards = new Map();
  let hasAll = false;

  const shardFor = ({ id, data }) => {
    if (!datedBy) {
      return id[0];
    }
    return data ? monthOf(data[datedBy]) : TOMBSTONES;
  };

  const keep = (shard, rows) =>
    shards.set(shard, new Map(rows.map(row => [row.id, row])));

  const isLoaded = months =>
    hasAll || Boolean(months?.every(month => shards.has(month)));

  const load = async months => {
    if (isLoaded(months)) {
      return;
    }
    if (months) {
      await Promise.all(
        months
          .filter(month => !shards.has(month))
          .map(async month =>
            keep(month, (await storage.get(prefix + month)) ?? []),
          ),
      );
      return;
    }
    for (const [shard, rows] of await storage.list(prefix)) {
      if (!shards.has(shard)) {
        keep(shard, rows);
      }
    }
    hasAll = true;
  };

  const shardHolding = id => {
    if (!datedBy) {
      return id[0];
    }
    for (const [shard, rows] of shards) {
      if (rows.has(id)) {
        return shard;
      }
    }
    return undefined;
  };

  const get = id => shards.get(shardHolding(id))?.get(id);

  /** Loads every shard that could hold these `{id, data?}`, so that `get` is sure. */
  const loadFor = async wanted => {
    if (!datedBy) {
      return load([...new Set(wanted.map(shardFor))]);
    }
    await load([...new Set([TOMBSTONES, ...wanted.map(shardFor)])]);
    if (wanted.some(({ id, data }) => (!data || redated) && !get(id))) {
      await load();
    }
  };

  /** Stores rows. Call `loadFor` on them first. */
  const put = async rows => {
    const left = new Map();
    const drafts = new Map();
    for (const row of rows) {
      const from = shardHolding(row.id);
      if (from && from !== shardFor(row)) {
        left.set(from, left.get(from) ?? new Map(shards.get(from)));
        left.get(from).delete(row.id);
      }
    }
    for (const row of rows) {
      const to = shardFor(row);
      drafts.set(to, drafts.get(to) ?? new Map(left.get(to) ?? shards.get(to)));
      drafts.get(to).set(row.id, row);
    }
    // A row leaves its old shard before it enters the new one. After a kill in
    // between it is missing, and sync brings it again; it is never there twice.
    const steps = [...left, ...drafts];
    await storage.setMany(
      steps.map(([shard, draft]) => [prefix + shard, [...draft.values()]]),
    );
    steps.forEach(([shard, draft]) => shards.set(shard, draft));
  };

  const list = (months = [...shards.keys()]) =>
    months.flatMap(shard => [...(shards.get(shard)?.values() ?? [])]);

  /** Forgets every row after `rev`. Call `load` first. */
  const dropAfter = async rev => {
    const kept = [...shards.keys()].map(shard => [
      shard,
      list([shard]).filter(row => row.rev <= rev),
    ]);
    await storage.setMany(kept.map(([shard, rows]) => [prefix + shard, rows]));
    kept.forEach(([shard, rows]) => keep(shard, rows));
  };

  return { isLoaded, load, loadFor, get, list, put, dropAfter };
};
