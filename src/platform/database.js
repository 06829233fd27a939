import {openDatabaseAsync} from 'expo-sqlite';

/** Opens the app's one SQLite connection. */
export function openDatabase() {
  // With the default, closing after FTS5 use frees its statements twice.
  return openDatabaseAsync('ribbonleaf.db', {
    finalizeUnusedStatementsBeforeClosing: false,
  });
}
