import { SYNC_TIMEOUT_MS } from '../../constants/api.js';
import { pullReply } from '../../rules/api/sync.js';
import { acceptRows } from './acceptRows.js';

/** Brings one collection's copies up to date. */
export const pull = async ({ ledger, collection, wire, progress, call }) => {
  const { name } = collection;
  let page;
  do {
    const { cursor, unreadable } = progress.of(name);
    page = await call('get', `/sync/${name}`, {
      params: { since: cursor },
      reply: pullReply,
      timeout: SYNC_TIMEOUT_MS,
    });

    // A row that will not open is reported. It never replaces a good copy.
    const failed = new Set(unreadable);
    const rows = [];
    for (const record of page.records) {
      const row = wire.decode(record);
      if (row) {
        rows.push(row);
        failed.delete(record.id);
      } else {
        failed.add(record.id);
      }
    }
    await ledger.inTurn(async () =>
      collection.announce(await acceptRows(collection, rows), 'server'),
    );
    await progress.advance(name, {
      cursor: page.cursor,
      unreadable: [...failed],
    });
  } while (page.more);
};
