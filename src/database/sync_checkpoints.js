// 2 MB. The commit that fills the write-ahead log also copies it into the database
// file, and a save waits for that. The network paces sync, so it gains nothing from
// the large log that speeds up an import.
const MAX_LOG_PAGE_COUNT = 500;

const setLogPageCount = (database, pageCount) =>
  database.read(reader =>
    reader.getFirst(`PRAGMA wal_autocheckpoint = ${pageCount}`),
  );

/** Awaits `task()` while checkpoints are small and frequent. */
export async function runWithSmallCheckpoints(database, task) {
  const {wal_autocheckpoint: pageCount} = await database.read(reader =>
    reader.getFirst('PRAGMA wal_autocheckpoint'),
  );
  await setLogPageCount(database, MAX_LOG_PAGE_COUNT);
  try {
    return await task();
  } finally {
    await setLogPageCount(database, pageCount);
  }
}
