import {getEnv, types} from 'mobx-state-tree';
import {openDatabase} from '../database/database';
import {discardUntouchedDocuments} from '../database/documents';
import {createIdGenerator} from '../utils/ids';
import {AttachmentsStore} from './AttachmentsStore';
import {BackupStore} from './BackupStore';
import {BillingStore} from './BillingStore';
import {BlocksStore} from './BlocksStore';
import {CalendarStore} from './CalendarStore';
import {DocumentsStore} from './DocumentsStore';
import {EditorStore} from './EditorStore';
import {ExporterStore} from './ExporterStore';
import {ImporterStore} from './ImporterStore';
import {LibraryStore} from './LibraryStore';
import {LinksStore} from './LinksStore';
import {SearchStore} from './SearchStore';
import {SettingsStore} from './SettingsStore';
import {SyncStore} from './SyncStore';
import {ToastStore} from './ToastStore';

const STORES = {
  editor: EditorStore,
  settings: SettingsStore,
  toast: ToastStore,
  documents: DocumentsStore,
  blocks: BlocksStore,
  attachments: AttachmentsStore,
  library: LibraryStore,
  links: LinksStore,
  search: SearchStore,
  calendar: CalendarStore,
  importer: ImporterStore,
  exporter: ExporterStore,
  backup: BackupStore,
  billing: BillingStore,
  sync: SyncStore,
};

/**
 * A store may define any of five lifecycle actions: `load` (awaited before the
 * first screen), `start` (after it), `suspend` and `resume` (background and
 * foreground) and `stop`.
 */
const RootStore = types
  .model(
    'RootStore',
    Object.fromEntries(
      Object.entries(STORES).map(([name, Store]) => [
        name,
        types.optional(Store, {}),
      ]),
    ),
  )
  .actions(self => {
    const {database} = getEnv(self);
    const callEachStore = actionName =>
      Object.keys(STORES).map(async name => self[name][actionName]?.());
    // Background work that fails, as on a full disk, runs again at the next launch.
    const settleEachStore = actionName =>
      Promise.allSettled(callEachStore(actionName));
    let closing = null;

    return {
      load: () =>
        Promise.all([
          ...callEachStore('load'),
          // Left behind when the app was killed with a new document open.
          database
            .write(transaction => discardUntouchedDocuments(transaction))
            .catch(() => {}),
        ]),
      start: () => settleEachStore('start'),
      suspend: () => settleEachStore('suspend'),
      resume: () => settleEachStore('resume'),
      subscribeToChanges: listener => database.subscribe(listener),

      close() {
        closing ??= self
          .suspend()
          .then(() => settleEachStore('stop'))
          .then(database.close);
        return closing;
      },
    };
  });

/** Opens the database and loads what the first screen needs. */
export async function createRootStore(services) {
  const database = await openDatabase(await services.openDatabase(), {
    createId: createIdGenerator(services.crypto.createUuid),
  });
  const store = RootStore.create({}, {services, database});
  try {
    await store.load();
  } catch (error) {
    await database.close();
    throw error;
  }
  return store;
}
