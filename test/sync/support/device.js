import {createAttachment} from '../../../src/database/attachments';
import {openDatabase} from '../../../src/database/database';
import {RECORD_TYPES} from '../../../src/database/record_types';
import {selectRecords} from '../../../src/database/records';
import {getSyncedFields} from '../../../src/sync/record_fields';
import {runSyncCycle} from '../../../src/sync/sync_cycle';
import {
  getAttachmentDirectory,
  getAttachmentLocalPath,
  getAttachmentPath,
} from '../../../src/utils/attachment_paths';
import {createMemoryFiles} from '../../fakes/memory_files';
import {openSqliteDriver} from '../../fakes/sqlite_driver';
import {createFakeSyncStore} from '../../fakes/sync_store';

export const ACCOUNT_ID = 'writer';

// Calls `onStep(name)` before and after each of the methods `names`.
function observeMethods(target, names, onStep) {
  const observeMethod =
    name =>
    async (...args) => {
      await onStep(name);
      const result = await target[name](...args);
      await onStep(name);
      return result;
    };
  return {
    ...target,
    ...Object.fromEntries(names.map(name => [name, observeMethod(name)])),
  };
}

// Also steps inside each transaction, before its commit.
function observeDatabase(database, onStep) {
  const writeTransaction = (callback, options) =>
    database.write(async transaction => {
      const result = await callback(transaction);
      await onStep('commit');
      return result;
    }, options);
  return observeMethods(
    {...database, write: writeTransaction},
    ['write'],
    onStep,
  );
}

/** Opens the app's real database in memory, with a SyncStore on `cloud`. Ids are deterministic. */
export async function openDevice({name, cloud, getTime}) {
  let idCount = 0;
  const createId = () => `${name}-${String((idCount += 1)).padStart(9, '0')}`;
  const driver = openSqliteDriver(':memory:');
  const database = await openDatabase(driver, {
    createId,
    getTime,
  });
  const files = createMemoryFiles();
  const syncStore = createFakeSyncStore({files, cloud, accountId: ACCOUNT_ID});
  const focusedIds = [];
  const listRecords = type =>
    database.read(reader => selectRecords(reader, type, 'ORDER BY id'));

  return {
    name,
    driver,
    database,
    files,
    syncStore,
    listRecords,
    focusedIds,
    write: database.write,

    /** Runs one cycle. `onStep(name)` runs between its steps, and can throw to crash it. */
    sync: (onStep = () => {}) =>
      runSyncCycle({
        database: observeDatabase(database, onStep),
        files: observeMethods(
          files,
          ['moveFile', 'writeText', 'remove'],
          onStep,
        ),
        syncStore: observeMethods(
          syncStore,
          ['available', 'pull', 'push'],
          onStep,
        ),
        flushDrafts: async () => {},
        getFocusedIds: () => focusedIds,
      }),

    /** Returns the synced fields of every record, by id. */
    async getSnapshot() {
      const snapshot = {};
      for (const type of Object.keys(RECORD_TYPES)) {
        for (const record of await listRecords(type)) {
          snapshot[record.id] = getSyncedFields(type, record);
        }
      }
      return snapshot;
    },

    async addAttachment(documentId, text) {
      const id = createId();
      const fileName = 'photo.png';
      const localPath = getAttachmentLocalPath(id, fileName);
      const fields = {
        id,
        documentId,
        kind: 'image',
        fileName,
        mime: 'image/png',
        sizeBytes: text.length,
        localPath,
      };
      await files.makeDirectory(getAttachmentDirectory(files));
      await files.writeText(getAttachmentPath(files, fields), text);
      return database.write(transaction =>
        createAttachment(transaction, fields),
      );
    },
  };
}
