import {randomUUID} from 'node:crypto';
import path from 'node:path';
import {openDatabase} from '../../src/database/database';
import {createDocuments} from '../../src/database/documents';
import {createIdGenerator} from '../../src/utils/ids';
import {openSqliteDriver} from '../fakes/sqlite_driver';
import {createTemporaryDirectory, registerCleanup} from './cleanup';

/** Opens a migrated database in a temporary file, which is removed after the test. */
export async function openTestDatabase(options) {
  const driver = await openSqliteDriver(
    path.join(createTemporaryDirectory(), 'test.sqlite'),
  );
  const database = await openDatabase(driver, {
    createId: createIdGenerator(randomUUID),
    ...options,
  });
  registerCleanup(() => database.close());
  return database;
}

/** Stores documents regardless of the free limit. A string in `blocks` is a paragraph. */
export function seedDocuments(database, drafts) {
  const expandedDrafts = drafts.map(({blocks = [], ...fields}) => ({
    ...fields,
    blocks: blocks.map(block =>
      typeof block === 'string'
        ? {type: 'paragraph', content: {text: block}}
        : block,
    ),
  }));
  return database.write(transaction =>
    createDocuments(transaction, expandedDrafts, {isSubscribed: true}),
  );
}
