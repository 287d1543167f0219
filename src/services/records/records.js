import { dequal } from 'dequal/lite';
import { mergeRecord } from '../../rules/records/merge.js';
import { afterEdit } from '../../rules/records/queueEntry.js';
import { recordId } from '../../rules/records/recordId.js';
import { createViews } from './views.js';

const withoutId = ({ id, ...data }) => data;

/**
 * How every feature reads and writes. A record is its data plus `id`. A write
 * resolves once it is on disk, and never waits for the network.
 */
export const createRecords = ledger => {
  const { toRecord, dataOf, peek } = createViews(ledger);

  // An edit is {id, data?, change}: `change` maps the present data to the next,
  // and `data` only hints at the month in which to look for the record.
  const write = (name, edits) =>
    ledger.inTurn(async () => {
      const collection = ledger.collections[name];
      const { copies, queue, definition } = collection;
      await copies.loadFor(
        edits.filter(({ id, isNew }) => !isNew && !queue.has(id)),
      );

      const changed = new Map();
      const touched = [];
      const results = edits.map(({ id, change }) => {
        const before = changed.has(id)
          ? changed.get(id)
          : dataOf(collection, id);
        const next = change(before, definition);
        const after = next && definition.schema.parse(withoutId(next));
        if (!dequal(before, after)) {
          changed.set(id, after);
          touched.push(before, after);
        }
        return { before: toRecord(id, before), after: toRecord(id, after) };
      });
      if (changed.size === 0) {
        return results;
      }

      if (definition.kind === 'local') {
        await copies.put(Array.from(changed, ([id, data]) => ({ id, data })));
      } else {
        await collection.setEntries(
          Array.from(changed, ([id, data]) => [
            id,
            afterEdit(queue.get(id), {
              copy: copies.get(id),
              data,
              order: ledger.nextOrder(),
            }),
          ]),
        );
      }
      collection.announce(touched, 'local');
      return results;
    });

  const toSave = (name, fields, opened) => {
    const { keyedBy, datedBy, kind } = ledger.collections[name].definition;
    const givenId = fields.id ?? opened?.id;
    return {
      id: givenId ?? recordId(name, fields),
      isNew: !givenId && !keyedBy && kind !== 'local',
      data: fields[datedBy] ? fields : undefined,
      change: (present, definition) =>
        opened
          ? mergeRecord(definition, {
              base: withoutId(opened),
              ours: withoutId({ ...opened, ...fields }),
              theirs: present,
            })
          : { ...definition.defaults, ...present, ...fields },
    };
  };

  const saveMany = async (name, list) =>
    (
      await write(
        name,
        list.map(fields => toSave(name, fields)),
      )
    ).map(({ after }) => after);

  const mergeIn = (name, list) =>
    write(
      name,
      list.map(({ id, ...data }) => ({
        id,
        data,
        change: (ours, { defaults, ...definition }) =>
          mergeRecord(definition, {
            base: null,
            ours,
            theirs: { ...defaults, ...data },
          }),
      })),
    );

  const removeMany = async (name, ids) => {
    const results = await write(
      name,
      ids.map(id => ({ id, change: () => null })),
    );
    // Another device's edit may have brought a record back before the Undo does.
    return () =>
      mergeIn(name, results.map(({ before }) => before).filter(Boolean));
  };

  return {
    /** The records, or only those of some months ("2027-01") of a dated collection. */
    list: async (name, months) => {
      const { copies } = ledger.collections[name];
      if (!copies.isLoaded(months)) {
        await ledger.inTurn(() => copies.load(months));
      }
      return peek(name, months);
    },

    /** As `list`, at once; undefined until `list` has loaded them. */
    peek,

    get: (name, id) =>
      ledger.inTurn(async () => {
        const collection = ledger.collections[name];
        if (!collection.queue.has(id)) {
          await collection.copies.loadFor([{ id }]);
        }
        return toRecord(id, dataOf(collection, id));
      }),

    /**
     * Creates a record, or sets fields of the one that `id` or the natural key
     * names. An editor passes the record that it `opened`, so that what another
     * device wrote meanwhile is merged and not overwritten.
     */
    save: async (name, fields, opened) =>
      (await write(name, [toSave(name, fields, opened)]))[0].after,

    saveMany,

    /** Brings records back. One that is already here only gains lines and list items. */
    mergeIn,

    /** Sets the fields that `change(record)` gives. A deleted record stays deleted. */
    update: async (name, id, change) =>
      (
        await write(name, [
          {
            id,
            change: data => data && { ...data, ...change(toRecord(id, data)) },
          },
        ])
      )[0].after,

    /** Deletes, and resolves a function that undoes it. */
    remove: (name, id) => removeMany(name, [id]),

    removeMany,

    /** Calls back with `{touched, origin}` whenever the collection changes. */
    subscribe: (name, listener) =>
      ledger.subscribe(
        change => change.collection === name && listener(change),
      ),
  };
};
