import {Database} from 'node-sqlite3-wasm';

/** Opens the SQLite file at `filePath` behind the subset of expo-sqlite that the app uses. */
export function openSqliteDriver(filePath) {
  const connection = new Database(filePath);
  // Otherwise the library makes and removes a lock directory around each statement.
  connection.exec('PRAGMA locking_mode = EXCLUSIVE');
  return {
    async execAsync(sql) {
      connection.exec(sql);
    },
    async runAsync(sql, params = []) {
      const {changes, lastInsertRowid} = connection.run(sql, params);
      return {changes, lastInsertRowId: lastInsertRowid};
    },
    async getAllAsync(sql, params = []) {
      return connection.all(sql, params);
    },
    async getFirstAsync(sql, params = []) {
      return connection.get(sql, params);
    },
    async closeAsync() {
      connection.close();
    },
  };
}
