import { identifier } from '../rules/api/sync.js';
import { COLLECTIONS } from '../rules/collections/index.js';
import { mediaKeysOf } from '../rules/media.js';
import { derivedId } from '../rules/records/recordId.js';

const loadFormat = () => import('../rules/exportFile.js');

const EXPORTED = Object.keys(COLLECTIONS).filter(
  name => !COLLECTIONS[name].unexported,
);

// After starting over with a new recovery code, the server still holds the old
// ciphertext under these ids. Their records, and links to them, get new ones.
const avoiding = (ids, collections) => {
  const taken = new Set(ids);
  return taken.size === 0
    ? collections
    : JSON.parse(JSON.stringify(collections), (field, value) =>
        taken.has(value) ? derivedId('restored', value) : value,
      );
};

/** Everything in one file, and back. It goes by the table of collections. */
export const createArchiveStore = ({
  records,
  media,
  sealer,
  sync,
  syncEngine,
  clock,
  user,
}) => {
  const withinReach = () =>
    EXPORTED.filter(
      name => COLLECTIONS[name].kind !== 'sealed' || sealer.isUnlocked(),
    );

  const isUsable =
    ({ schema, defaults }) =>
    record =>
      identifier.safeParse(record?.id).success &&
      schema.safeParse({ ...defaults, ...record }).success;

  /** Runs `move(key)` for each file that the records name, and counts the failures. */
  const moveMedia = async (collections, move) => {
    const keys = new Set(
      Object.entries(collections).flatMap(([name, list]) =>
        mediaKeysOf(COLLECTIONS[name], list),
      ),
    );
    let missing = 0;
    for (const key of keys) {
      missing += (await move(key)) ? 0 : 1;
    }
    return missing;
  };

  const count = collections => Object.values(collections).flat().length;

  return {
    /** Resolves the `file`, with an account of what it holds and lacks. */
    exportAll: async () => {
      await sync.run();
      const collections = {};
      for (const name of withinReach()) {
        collections[name] = await records.list(name);
      }
      const files = [];
      const missingFiles = await moveMedia(collections, key =>
        media.read(key).then(
          file => files.push({ ...file, key }),
          () => false,
        ),
      );
      const { error, unreadable } = sync.getState();
      const bytes = (await loadFormat()).writeExport({
        exportedAt: clock.stamp(),
        account: { email: user.email, displayName: user.displayName },
        collections,
        media: files,
      });
      return {
        file: {
          name: `streamside-${clock.today()}.zip`,
          type: 'application/zip',
          bytes,
        },
        records: count(collections),
        missingFiles,
        unreadable,
        isBehind: Boolean(error),
      };
    },

    /** Adds an export to this account. It removes nothing, and a repeat changes nothing. */
    restore: async bytes => {
      const saved = (await loadFormat()).readExport(bytes);
      await sync.run();
      const collections = avoiding(
        syncEngine.unreadableIds(),
        saved.collections,
      );
      const reachable = withinReach();
      const [usable, locked] = [{}, {}];
      for (const name of EXPORTED) {
        (reachable.includes(name) ? usable : locked)[name] =
          collections[name]?.filter(isUsable(COLLECTIONS[name])) ?? [];
      }
      // Files come first, so that no record ever names one that is not there.
      const files = new Map(saved.media.map(file => [file.key, file]));
      const missingFiles = await moveMedia(
        usable,
        key =>
          files.get(key)?.bytes &&
          sealer.isUnlocked() &&
          media.add(files.get(key)),
      );
      for (const [name, list] of Object.entries(usable)) {
        await records.mergeIn(name, list);
      }
      return {
        records: count(usable),
        locked: count(locked),
        missingFiles,
        unreadable: count(collections) - count(usable) - count(locked),
      };
    },
  };
};
