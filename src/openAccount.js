import { derivedId } from './rules/records/recordId.js';
import { openJsonStorage } from './services/jsonStorage.js';
import { createLifetime } from './services/lifetime.js';
import { openMedia } from './services/media/media.js';
import { openLedger } from './services/records/ledger.js';
import { createRecords } from './services/records/records.js';
import { openSyncEngine } from './services/sync/syncEngine.js';
import { createSealer } from './services/vault/sealer.js';
import { createWidget } from './services/widget.js';
import { createArchiveStore } from './stores/archive.js';
import { createBibleStore } from './stores/bible.js';
import { createBooksStore } from './stores/books.js';
import { createDraftsStore } from './stores/drafts.js';
import { createFastingStore } from './stores/fasting.js';
import { openFocusStore } from './stores/focus.js';
import { createGroupsStore } from './stores/groups.js';
import { openHabitsStore } from './stores/habits.js';
import { createJournalStore } from './stores/journal.js';
import { createMemoryStore } from './stores/memory.js';
import { createNarrationStore } from './stores/narration.js';
import { createPlansStore } from './stores/plans.js';
import { createPlayerStore } from './stores/player.js';
import { createPrayerStore } from './stores/prayer.js';
import { createPrayerImportStore } from './stores/prayerImport.js';
import { createProfileStore } from './stores/profile.js';
import { createRecordingsStore } from './stores/recordings.js';
import { createRemindersStore } from './stores/reminders.js';
import { createReadingsStore } from './stores/readings.js';
import { createSharedPlansStore } from './stores/sharedPlans.js';
import { createStudyStore } from './stores/study.js';
import { createSyncStore } from './stores/sync.js';
import { openVaultStore } from './stores/vault.js';
import { createWalkStore } from './stores/walk.js';
import { createWorshipStore } from './stores/worship.js';

/**
 * Assembles one signed-in user's services and stores. Each takes what it needs
 * from the app and from the lines above it.
 */
export const openAccount = async (app, { user, backend }) => {
  // Data is kept per server and user, so one account never sees another's.
  const accountId = derivedId(backend.serverUrl, user.id);
  const storage = await openJsonStorage(app.device, accountId);
  const account = {
    ...app,
    ...createLifetime(app, storage),
    accountId,
    user,
    backend,
    storage,
  };

  account.sealer = createSealer(account);
  account.ledger = await openLedger(storage);
  account.records = createRecords(account.ledger);
  account.syncEngine = await openSyncEngine(account);
  account.media = await openMedia(account);
  account.sync = createSyncStore(account);
  account.vault = await openVaultStore(account);
  account.profile = createProfileStore(account);
  account.archive = createArchiveStore(account);
  account.drafts = createDraftsStore(account);
  account.habits = await openHabitsStore(account);
  account.walk = createWalkStore(account);
  account.focus = await openFocusStore(account);
  account.reminders = createRemindersStore(account);
  account.readings = createReadingsStore(account);
  account.widget = createWidget(account);
  account.bible = createBibleStore(account);
  account.books = createBooksStore(account);
  account.memory = createMemoryStore(account);
  account.prayer = createPrayerStore(account);
  account.prayerImport = createPrayerImportStore(account);
  account.journal = createJournalStore(account);
  account.fasting = createFastingStore(account);
  account.worship = createWorshipStore(account);
  account.groups = createGroupsStore(account);
  account.plans = createPlansStore(account);
  account.sharedPlans = createSharedPlansStore(account);
  account.study = createStudyStore(account);
  account.narration = createNarrationStore(account);
  account.recordings = createRecordingsStore(account);
  account.player = createPlayerStore(account);

  // Last, because the cipher is slow to load and Today does not need it.
  account.vault.loadKeys();
  account.start();
  return account;
};
