import {getEnv} from 'mobx-state-tree';
import {createRootStore} from '../../src/stores/RootStore';
import {createHeadlessServices} from '../fakes/headless_services';
import {createFakeSyncStore} from '../fakes/sync_store';
import {createTemporaryDirectory, registerCleanup} from './cleanup';

const SQLITE_MESSAGE = 'database or disk is full';
const FILE_MESSAGE = 'ENOSPC: no space left on device';
const WRITING_SQL_PATTERN = /^\s*(INSERT|UPDATE|DELETE|COMMIT)/;

function createDisk() {
  const disk = {
    remainingWriteCount: Infinity,
    hasFailed: false,
    /** Lets `writeCount` more writes succeed, and fails every later one. */
    setCapacity(writeCount) {
      Object.assign(disk, {remainingWriteCount: writeCount, hasFailed: false});
    },
    limitWrites(service, methodNames, message, isWrite = () => true) {
      for (const name of methodNames) {
        const method = service[name];
        service[name] = async (...args) => {
          if (isWrite(...args) && disk.remainingWriteCount-- <= 0) {
            disk.hasFailed = true;
            throw new Error(message);
          }
          return method(...args);
        };
      }
      return service;
    },
  };
  return disk;
}

/** Opens the root store, subscribed, with a `disk` that limits SQL, file and settings writes. */
export async function openLimitedLibrary({cloud} = {}) {
  const disk = createDisk();
  const services = createHeadlessServices({
    directory: createTemporaryDirectory(),
  });
  const {openDatabase, files, settingsStorage, archive, pdf} = services;
  services.syncStore = createFakeSyncStore({files, cloud});
  services.openDatabase = async () =>
    disk.limitWrites(
      await openDatabase(),
      ['execAsync', 'runAsync', 'getAllAsync'],
      SQLITE_MESSAGE,
      sql => WRITING_SQL_PATTERN.test(sql),
    );
  disk.limitWrites(
    files,
    ['copyFile', 'moveFile', 'writeText', 'writeBase64'],
    FILE_MESSAGE,
  );
  disk.limitWrites(settingsStorage, ['setItem'], FILE_MESSAGE);
  disk.limitWrites(archive, ['zip', 'unzip'], FILE_MESSAGE);
  disk.limitWrites(pdf, ['createPdf'], FILE_MESSAGE);
  services.billing.setEntitlement('active');
  const store = await createRootStore(services);
  registerCleanup(store.close);
  await store.billing.refreshEntitlement();
  return {store, disk, ...getEnv(store)};
}

/**
 * Runs `runAction` with the disk full at its first write, then at its second, and
 * so on until it completes. After each failure it frees the disk and awaits
 * `checkFailure({value, reason})`. Resolves with the value of the completed run.
 */
export async function failEachWrite(disk, runAction, checkFailure) {
  for (let writeCount = 0; ; writeCount += 1) {
    disk.setCapacity(writeCount);
    const [outcome] = await Promise.allSettled([runAction()]);
    const {hasFailed} = disk;
    disk.setCapacity(Infinity);
    if (!hasFailed) {
      expect(outcome.reason).toBeUndefined();
      expect(writeCount).toBeGreaterThan(0);
      return outcome.value;
    }
    await checkFailure(outcome);
  }
}

/** Resolves with the rows of every ordinary table, by table name. */
export const dumpTables = ({database}) =>
  database.read(async reader => {
    const rowsByTable = {};
    for (const {name} of await reader.getAll(
      "SELECT name FROM pragma_table_list WHERE schema = 'main' AND type = 'table'",
    )) {
      rowsByTable[name] = await reader.getAll(`SELECT * FROM ${name}`);
    }
    return rowsByTable;
  });
