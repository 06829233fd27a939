import records from './migrations/001_records';
import library from './migrations/002_library';
import calendar from './migrations/003_calendar';
import sync from './migrations/004_sync';
import linkIndex from './migrations/005_link_index';
import searchIndex from './migrations/006_search_index';
import attachmentOrphans from './migrations/007_attachment_orphans';
import purgedTitles from './migrations/008_purged_titles';
import composerDrafts from './migrations/009_composer_drafts';
import documentCounts from './migrations/010_document_counts';

const MIGRATIONS = [
  records,
  library,
  calendar,
  sync,
  linkIndex,
  searchIndex,
  attachmentOrphans,
  purgedTitles,
  composerDrafts,
  documentCounts,
];

export const SCHEMA_VERSION = MIGRATIONS.length;

export class NewerSchemaError extends Error {
  constructor(storedVersion) {
    super(
      `Database user_version ${storedVersion} is newer than SCHEMA_VERSION ${SCHEMA_VERSION}`,
    );
    this.name = 'NewerSchemaError';
  }
}

/**
 * Applies the pending migrations in one transaction. Throws NewerSchemaError,
 * without writing, when a later release created the database.
 */
export async function migrateDatabase(driver) {
  const {user_version: storedVersion} = await driver.getFirstAsync(
    'PRAGMA user_version',
    [],
  );
  if (storedVersion > SCHEMA_VERSION) {
    throw new NewerSchemaError(storedVersion);
  }
  if (storedVersion < SCHEMA_VERSION) {
    await driver.execAsync(`
      BEGIN IMMEDIATE;
      ${MIGRATIONS.slice(storedVersion).join('\n')}
      PRAGMA user_version = ${SCHEMA_VERSION};
      COMMIT;`);
  }
}
