import {refreshDocumentSummaries} from './document_summaries';
import {migrateDatabase} from './migrate';

const CONNECTION_SETTINGS = `
  PRAGMA journal_mode = WAL;
  -- 16 MB. A checkpoint writes a page once, however many commits changed it.
  PRAGMA wal_autocheckpoint = 4000;
  -- Up to 16 MB of pages, and statement journals, stay in memory.
  PRAGMA cache_size = -16000;
  PRAGMA temp_store = MEMORY;`;

/**
 * Migrates the database behind `driver` and returns its one access point.
 * On failure the connection closes and the file stays as it was.
 */
export async function openDatabase(driver, {createId, getTime = Date.now}) {
  try {
    await migrateDatabase(driver);
    await driver.execAsync(CONNECTION_SETTINGS);
  } catch (error) {
    await driver.closeAsync();
    throw error;
  }
  return createDatabase(driver, {createId, getTime});
}

function createDatabase(driver, {createId, getTime}) {
  const listeners = new Set();
  const reader = {
    getAll: (sql, params = []) => driver.getAllAsync(sql, params),
    getFirst: (sql, params = []) => driver.getFirstAsync(sql, params),
  };
  let queueTail = Promise.resolve();

  // Reads share the queue with writes: on one connection they would otherwise
  // see the rows of an open transaction.
  function enqueueTask(task) {
    const result = queueTail.then(task);
    queueTail = result.catch(() => {});
    return result;
  }

  async function runTransaction(callback, {origin, isDurable = true}) {
    const transaction = {
      ...reader,
      run: (sql, params = []) => driver.runAsync(sql, params),
      createId,
      now: getTime(),
      topics: new Set(),
      documentIds: new Set(),
      staleSummaryIds: new Set(),
    };
    await driver.execAsync(
      `PRAGMA synchronous = ${isDurable ? 'FULL' : 'NORMAL'}; BEGIN IMMEDIATE`,
    );
    let result;
    try {
      result = await callback(transaction);
      await refreshDocumentSummaries(transaction);
      await driver.execAsync('COMMIT');
    } catch (error) {
      // ROLLBACK fails when SQLite has already rolled back, as on a full disk.
      await driver.execAsync('ROLLBACK').catch(() => {});
      throw error;
    }
    const {topics, documentIds} = transaction;
    if (topics.size > 0) {
      listeners.forEach(listener => listener({topics, documentIds, origin}));
    }
    return result;
  }

  return {
    createId,
    getTime,

    /** Runs `callback(reader)` between transactions. It must not call read or write. */
    read: callback => enqueueTask(() => callback(reader)),

    /**
     * Runs `callback(transaction)` atomically. It must not call read or write.
     * With `isDurable: false` the commit skips its fsync, so a power cut may undo
     * it whole until the next durable commit: only for work that can be redone.
     */
    write: (callback, options = {}) =>
      enqueueTask(() => runTransaction(callback, options)),

    /**
     * Calls `listener({topics, documentIds, origin})` after each commit that
     * added a topic. Returns the function that unsubscribes.
     */
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    close: () => enqueueTask(() => driver.closeAsync()),
  };
}
