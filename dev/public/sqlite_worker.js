// scripts/preview.js copies SQLite's WebAssembly build into dist/.
import initializeSqlite from './dist/sqlite3.mjs';

// The pool VFS needs no cross-origin isolation, so the warning about it is noise.
globalThis.sqlite3ApiConfig = {warn() {}};

const connectionPromise = initializeSqlite()
  .then(sqlite => sqlite.installOpfsSAHPoolVfs({name: 'ribbonleaf'}))
  .then(pool => new pool.OpfsSAHPoolDb('/ribbonleaf.db'))
  // Each page access is slow in a private browser context, so keep 64 MB of pages in memory.
  .then(connection =>
    connection.exec('PRAGMA cache_size = -65536; PRAGMA temp_store = MEMORY'),
  );

const OPERATIONS = {
  exec(connection, sql) {
    connection.exec(sql);
  },
  run(connection, sql, bind) {
    connection.exec({sql, bind});
    return {
      changes: connection.changes(),
      lastInsertRowId: connection.selectValue('SELECT last_insert_rowid()'),
    };
  },
  getAll: (connection, sql, bind) => connection.selectObjects(sql, bind),
  getFirst: (connection, sql, bind) =>
    connection.selectObject(sql, bind) ?? null,
  close(connection) {
    connection.close();
  },
};

self.onmessage = async ({data: {requestId, operation, sql, params}}) => {
  try {
    const bind = params?.length === 0 ? undefined : params;
    const result = OPERATIONS[operation](await connectionPromise, sql, bind);
    self.postMessage({requestId, result});
  } catch (error) {
    self.postMessage({requestId, errorMessage: error.message});
  }
};
